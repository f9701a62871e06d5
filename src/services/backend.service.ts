import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import type { Services } from '../types/store.types';
import { type Failure, toFailure } from './failure.service';

const baseQuery: BaseQueryFn<AxiosRequestConfig, unknown, Failure> = async (
  request,
  { extra, signal },
) => {
  try {
    return { data: (await (extra as Services).http.request({ signal, ...request })).data };
  } catch (error) {
    return { error: toFailure(error) };
  }
};

/** The cache of server data. Each topic's service injects its endpoints. */
export const backend = createApi({
  reducerPath: 'backend',
  baseQuery,
  tagTypes: ['Sales', 'Events', 'Feedback', 'Blocks', 'Alerts', 'Hunts', 'ImportToken', 'Sharing'],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
