import { createServer, parseSettings, type Clock, type Services } from '@saturhaul/server';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { join } from 'node:path';
import { startLocalStore, type LocalStore } from '../test/store/localStore';
import { startGateway } from './gateway';
import { startLocalProvider } from './identityProvider';
import { startMailCatcher, type MailCatcher } from './mail/catcher';

/** The real backend with its local mail, store and identity provider, and the app, on one origin. */
export interface Stack {
  url: string;
  services: Services;
  mail: MailCatcher;
  store: LocalStore;
  close(): Promise<void>;
}

export type ToolRoutes = FastifyPluginAsyncZod<Stack>;

interface StackOptions {
  port: number;
  clock: Clock;
  /** Holds the backend's photos and the phone's. */
  dataDir: string;
  /** The backend's settings. DATABASE_URL is needed. */
  env: Record<string, string>;
  runsTimedWork: boolean;
  toolRoutes?: ToolRoutes;
}

export const startStack = async (options: StackOptions): Promise<Stack> => {
  const { clock, dataDir, toolRoutes } = options;
  const running: Pick<Stack, 'close'>[] = [];
  const keep = <Part extends Pick<Stack, 'close'>>(part: Part): Part => {
    running.unshift(part);
    return part;
  };
  const close = async (): Promise<void> => {
    for (const part of running.splice(0)) {
      await part.close();
    }
  };

  try {
    const gateway = keep(await startGateway(options.port));
    const { url } = gateway;
    const mail = keep(await startMailCatcher());
    const store = keep(await startLocalStore({ now: () => clock.now(), backendUrl: () => url }));
    const provider = keep(await startLocalProvider(clock));
    const settings = parseSettings({
      PORT: '0',
      PUBLIC_URL: url,
      SECRET_KEY: 'for development only',
      SMTP_URL: mail.url,
      MAIL_FROM: 'Saturhaul <hello@saturhaul.example>',
      PHOTO_DIR: join(dataDir, 'photos'),
      LOG_LEVEL: 'error',
      ...store.settings,
      ...provider.settings,
      ...options.env,
    });
    const backend = keep(await createServer(settings, clock));
    const backendUrl = await (options.runsTimedWork
      ? backend.listen()
      : backend.app.listen({ host: settings.HOST, port: settings.PORT }));

    const stack = { url, services: backend.services, mail, store, close };
    if (toolRoutes) {
      await gateway.tools.register(toolRoutes, stack);
    }
    const phoneFileDir = join(dataDir, 'phone');
    await gateway.open({ backendUrl, storeUrl: store.url, provider, phoneFileDir });
    return stack;
  } catch (error) {
    await close();
    throw error;
  }
};
