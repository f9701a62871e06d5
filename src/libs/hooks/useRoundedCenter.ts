import type { Point } from '@saturhaul/domain';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import { selectSearchCenter } from '../../store/search/filters.slice';

const roundCoordinate = (degrees: number): number => Number(degrees.toFixed(2));

/** The search center, rounded to about 1 km so that small moves don't change a query's key. */
export const useRoundedCenter = (): Point | null =>
  useAppSelector(state => {
    const center = selectSearchCenter(state);
    return center && { lat: roundCoordinate(center.lat), lng: roundCoordinate(center.lng) };
  }, shallowEqual);
