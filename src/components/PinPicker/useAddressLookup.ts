import { skipToken } from '@reduxjs/toolkit/query';
import type { Place } from '@saturhaul/domain';
import { useEffect, useState } from 'react';
import { useRoundedCenter } from '../../libs/hooks/useRoundedCenter';
import { salesService } from '../../services/sales.service';

export type AddressLookup =
  | { status: 'idle' | 'loading' | 'notFound' | 'failed'; place?: undefined }
  | { status: 'found'; place: Place };

const DEBOUNCE_MS = 500;

/** Geocodes `address` with a debounce. The result always belongs to the current `address`. */
export const useAddressLookup = (address: string): AddressLookup => {
  const query = address.trim();
  const center = useRoundedCenter();
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const shouldFetch = query !== '' && query === debouncedQuery;
  const { currentData: places, isError } = salesService.useGeocodeQuery(
    shouldFetch ? { q: query, near: center } : skipToken,
  );
  if (!shouldFetch) {
    return { status: query ? 'loading' : 'idle' };
  }
  if (!places) {
    return { status: isError ? 'failed' : 'loading' };
  }
  return places.length > 0 ? { status: 'found', place: places[0] } : { status: 'notFound' };
};
