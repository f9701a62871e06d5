import type { Block, BlockList, Feedback, Post, Report } from '@saturhaul/domain';
import { backend } from './backend.service';

/** The tags of the queries whose responses contain sales. */
const SALE_TAGS = ['Sales', 'Events', 'Alerts', 'Hunts', 'Sharing'] as const;
const BLOCK_DEPENDENT_TAGS = ['Blocks', 'Feedback', ...SALE_TAGS] as const;

const feedbackService = backend.injectEndpoints({
  endpoints: build => ({
    getFeedback: build.query<Feedback, string>({
      query: saleId => ({ url: `/sales/${saleId}/feedback` }),
      providesTags: ['Feedback'],
    }),
    rateSale: build.mutation<unknown, { saleId: string; stars: number }>({
      query: ({ saleId, ...data }) => ({ method: 'post', url: `/sales/${saleId}/rating`, data }),
      invalidatesTags: ['Feedback', ...SALE_TAGS],
    }),
    postWarning: build.mutation<unknown, { saleId: string; text: string }>({
      query: ({ saleId, ...data }) => ({ method: 'post', url: `/sales/${saleId}/warnings`, data }),
      invalidatesTags: ['Feedback'],
    }),
    deleteWarning: build.mutation<unknown, string>({
      query: warningId => ({ method: 'delete', url: `/warnings/${warningId}` }),
      invalidatesTags: ['Feedback'],
    }),
    reportPost: build.mutation<unknown, Report>({
      query: data => ({ method: 'post', url: '/reports', data }),
    }),
    getBlocks: build.query<Block[], void>({
      query: () => ({ url: '/blocks' }),
      transformResponse: ({ blocks }: BlockList) => blocks,
      providesTags: ['Blocks'],
    }),
    blockAuthor: build.mutation<unknown, Post>({
      query: data => ({ method: 'post', url: '/blocks', data }),
      invalidatesTags: BLOCK_DEPENDENT_TAGS,
    }),
    deleteBlock: build.mutation<unknown, string>({
      query: blockId => ({ method: 'delete', url: `/blocks/${blockId}` }),
      invalidatesTags: BLOCK_DEPENDENT_TAGS,
    }),
  }),
});

export const {
  useGetFeedbackQuery,
  useRateSaleMutation,
  usePostWarningMutation,
  useDeleteWarningMutation,
  useReportPostMutation,
  useGetBlocksQuery,
  useBlockAuthorMutation,
  useDeleteBlockMutation,
} = feedbackService;
