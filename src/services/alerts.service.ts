import type { AlertList, NewAlert } from '@saturhaul/domain';
import { backend } from './backend.service';

const alertsService = backend.injectEndpoints({
  endpoints: build => ({
    getAlerts: build.query<AlertList, void>({
      query: () => ({ url: '/alerts', quiet: true }),
      providesTags: ['Alerts'],
    }),
    addAlert: build.mutation<unknown, NewAlert>({
      query: data => ({ method: 'post', url: '/alerts', data }),
      invalidatesTags: ['Alerts'],
    }),
    deleteAlert: build.mutation<unknown, string>({
      query: alertId => ({ method: 'delete', url: `/alerts/${alertId}` }),
      invalidatesTags: ['Alerts'],
    }),
    setAlertsByEmail: build.mutation<unknown, boolean>({
      query: byEmail => ({ method: 'patch', url: '/alerts', data: { byEmail } }),
      // Optimistic, so that the switch moves on the tap.
      onQueryStarted: (byEmail, { dispatch, queryFulfilled }): void => {
        const cachePatch = dispatch(
          alertsService.util.updateQueryData('getAlerts', undefined, alertList => {
            alertList.byEmail = byEmail;
          }),
        );
        queryFulfilled.catch(cachePatch.undo);
      },
      invalidatesTags: ['Alerts'],
    }),
  }),
});

export const {
  useGetAlertsQuery,
  useAddAlertMutation,
  useDeleteAlertMutation,
  useSetAlertsByEmailMutation,
} = alertsService;
