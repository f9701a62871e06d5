import type { CommunityEvent, EventList, EventPage, EventSearch } from '@saturhaul/domain';
import { backend } from './backend.service';

const extractEvents = ({ events }: EventList): CommunityEvent[] => events;

export const eventsService = backend.injectEndpoints({
  endpoints: build => ({
    getNearbyEvents: build.query<CommunityEvent[], EventSearch>({
      query: params => ({ url: '/events', params }),
      transformResponse: extractEvents,
      providesTags: ['Events', 'Blocks'],
    }),
    getOwnEvents: build.query<CommunityEvent[], void>({
      query: () => ({ url: '/me/events', quiet: true }),
      transformResponse: extractEvents,
      providesTags: ['Events'],
    }),
    getEventPage: build.query<EventPage, string>({
      query: id => ({ url: `/events/${id}` }),
      providesTags: ['Events', 'Sales'],
    }),
    deleteEvent: build.mutation<void, string>({
      query: id => ({ method: 'delete', url: `/events/${id}` }),
      invalidatesTags: ['Events', 'Sales'],
    }),
    removeMember: build.mutation<void, { eventId: string; saleId: string }>({
      query: ({ eventId, saleId }) => ({
        method: 'delete',
        url: `/events/${eventId}/sales/${saleId}`,
      }),
      invalidatesTags: ['Events', 'Sales'],
    }),
  }),
});

export const {
  useGetNearbyEventsQuery,
  useGetOwnEventsQuery,
  useGetEventPageQuery,
  useDeleteEventMutation,
  useRemoveMemberMutation,
} = eventsService;
