import type { ListingStat, OwnSale, SaleChange } from '@saturhaul/domain';
import { backend } from './backend.service';

const sellingService = backend.injectEndpoints({
  endpoints: build => ({
    updateSale: build.mutation<OwnSale, SaleChange & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'patch', url: `/sales/${id}`, data }),
      invalidatesTags: ['Sales', 'Events'],
    }),
    deleteSale: build.mutation<void, string>({
      query: id => ({ method: 'delete', url: `/sales/${id}` }),
      invalidatesTags: ['Sales', 'Events'],
    }),
    getListingStats: build.query<ListingStat[], string>({
      query: id => ({ url: `/sales/${id}/stats` }),
      transformResponse: ({ stats }: { stats: ListingStat[] }) => stats,
    }),
    getImportToken: build.query<{ createdAt: string | null }, void>({
      query: () => ({ url: '/imports/token', quiet: true }),
      providesTags: ['ImportToken'],
    }),
    createImportToken: build.mutation<{ token: string }, void>({
      query: () => ({ method: 'post', url: '/imports/token', quiet: true }),
      invalidatesTags: ['ImportToken'],
    }),
    revokeImportToken: build.mutation<void, void>({
      query: () => ({ method: 'delete', url: '/imports/token', quiet: true }),
      invalidatesTags: ['ImportToken'],
    }),
  }),
});

export const {
  useUpdateSaleMutation,
  useDeleteSaleMutation,
  useGetListingStatsQuery,
  useGetImportTokenQuery,
  useCreateImportTokenMutation,
  useRevokeImportTokenMutation,
} = sellingService;
