import { type Heatmap, type HistoryList, type HistoryPage, type Hunt } from '@saturhaul/domain';
import { backend } from './backend.service';

export const huntsService = backend.injectEndpoints({
  endpoints: build => ({
    // `userId` is not sent. It identifies the account that a late response belongs to.
    hunts: build.query<Hunt[], { userId: string | null }>({
      query: () => ({ url: '/hunts', quiet: true }),
      transformResponse: ({ hunts }: { hunts: Hunt[] }) => hunts,
      providesTags: ['Hunts'],
    }),
    heatmap: build.query<Heatmap, void>({
      query: () => ({ url: '/hunts/heatmap', quiet: true }),
      providesTags: ['Hunts'],
    }),
    history: build.infiniteQuery<HistoryPage, HistoryList, number>({
      infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: page => page.nextOffset },
      query: ({ queryArg: list, pageParam: offset }) => ({
        url: `/history/${list}`,
        params: { offset },
        quiet: true,
      }),
      providesTags: ['Hunts', 'Sales'],
    }),
  }),
});

export const { useHuntsQuery, useHeatmapQuery, useHistoryInfiniteQuery } = huntsService;
