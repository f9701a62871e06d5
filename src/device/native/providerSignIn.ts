import { type AppAuthError, authorize } from 'react-native-app-auth';
import type { Device } from '../device';
import { setting } from './settings';

// The library has no code for closing the browser, so AppAuth's own message has to tell.
const CLOSED_ON_IOS = /org\.openid\.appauth\.general\D+-3\b/;
const CLOSED_ON_ANDROID = /^User cancelled flow/;

const backedOut = ({ code, message }: AppAuthError): boolean =>
  code === 'access_denied' || CLOSED_ON_IOS.test(message) || CLOSED_ON_ANDROID.test(message);

export const signInWithProvider: Device['signInWithProvider'] = async (provider, nonce) => {
  try {
    const { idToken } = await authorize({
      issuer: provider.issuer,
      clientId: provider.clientId,
      redirectUrl: `${setting('APP_ID')}:/oauthredirect`,
      scopes: ['openid', 'email'],
      additionalParameters: { nonce },
    });
    return idToken;
  } catch (error) {
    if (backedOut(error as AppAuthError)) {
      return null;
    }
    throw error;
  }
};
