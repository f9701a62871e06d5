import type { AdList, SponsorCard } from '@saturhaul/domain';
import { backend } from './backend.service';

export const { useGetSponsorCardsQuery } = backend.injectEndpoints({
  endpoints: build => ({
    getSponsorCards: build.query<SponsorCard[], void>({
      query: () => ({ url: '/ads' }),
      transformResponse: ({ ads }: AdList) => ads,
    }),
  }),
});
