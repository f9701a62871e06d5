import type { ServiceInfo } from '@saturhaul/domain';
import parseAddresses from 'nodemailer/lib/addressparser';
import type { Settings } from '../settings';

export const serviceInfo = (settings: Settings): ServiceInfo => {
  const { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId, OIDC_NAME: name } = settings;
  return {
    provider:
      issuer && clientId ? { issuer, clientId, name: name ?? new URL(issuer).hostname } : null,
    contactEmail:
      settings.CONTACT_EMAIL ?? parseAddresses(settings.MAIL_FROM, { flatten: true })[0].address,
  };
};
