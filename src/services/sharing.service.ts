import type { SharedRoute } from '@saturhaul/domain';
import { backend } from './backend.service';

export const { useSharedRouteQuery } = backend.injectEndpoints({
  endpoints: build => ({
    sharedRoute: build.query<SharedRoute, string>({
      query: token => ({ url: `/shared-routes/${token}` }),
      providesTags: ['Sharing'],
    }),
  }),
});
