import type { Routes } from '../services';

const APP_PATHS = ['/s/*', '/e/*', '/sign-in'];

/** The files by which phones learn that the app may open this site's links. Unset, they name no app. */
export const appLinkRoutes: Routes = async (app, { services }) => {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = services.settings;
  const appleApp = {
    appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`],
    components: APP_PATHS.map(path => ({ '/': path })),
  };
  const androidApp = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
    },
  };

  app.get('/.well-known/apple-app-site-association', async () => ({
    applinks: { details: APPLE_TEAM_ID ? [appleApp] : [] },
  }));

  app.get('/.well-known/assetlinks.json', async () =>
    ANDROID_CERT_FINGERPRINTS ? [androidApp] : [],
  );
};
