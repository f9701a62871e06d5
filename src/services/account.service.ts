import type { ServiceInfo } from '@saturhaul/domain';
import { backend } from './backend.service';

export const { useServiceInfoQuery, useSendSignInLinkMutation } = backend.injectEndpoints({
  endpoints: build => ({
    serviceInfo: build.query<ServiceInfo, void>({ query: () => ({ url: '/service' }) }),
    sendSignInLink: build.mutation<void, string>({
      query: email => ({ method: 'post', url: '/auth/email-link', data: { email }, quiet: true }),
    }),
  }),
});
