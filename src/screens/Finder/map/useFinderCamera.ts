import type { Point, Sale } from '@saturhaul/domain';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapCamera, MapRegion } from '../../../device/map';
import { regionAround, regionShowing } from '../../../libs/utils/region.utils';
import { useAppSelector } from '../../../store/hooks';
import {
  selectBrowsedDate,
  selectKeyword,
  selectRadiusMi,
} from '../../../store/search/filters.slice';
import { selectFoundSales } from '../../../store/search/results.selectors';

const NEIGHBORHOOD_METERS = 1_400;
const BLOCK_METERS = 500;
const NEAREST_BROUGHT_INTO_VIEW = 6;

export const neighborhoodOf = (center: Point): MapRegion =>
  regionAround(center, NEIGHBORHOOD_METERS);

const isIn = ({ lat, lng, latSpan, lngSpan }: MapRegion, point: Point): boolean =>
  Math.abs(point.lat - lat) < latSpan / 2 && Math.abs(point.lng - lng) < lngSpan / 2;

interface Scene {
  center: Point;
  region: MapRegion;
  loaded: boolean;
  /** A sale that another screen asked the map to show. */
  sought: Sale | undefined;
  onSoughtShown(sale: Sale): void;
}

interface FinderCamera {
  cameraRef: RefObject<MapCamera | null>;
  onReady(): void;
  show(region: MapRegion): void;
}

/** Moves the camera only for a new center, a sought sale, or a new search with nothing in view. */
export const useFinderCamera = ({
  center,
  region,
  loaded,
  sought,
  onSoughtShown,
}: Scene): FinderCamera => {
  const cameraRef = useRef<MapCamera>(null);
  const [ready, setReady] = useState(false);
  const found = useAppSelector(selectFoundSales);
  const searchKey = useAppSelector(state =>
    [
      center.lat,
      center.lng,
      selectBrowsedDate(state),
      selectRadiusMi(state),
      selectKeyword(state),
    ].join(),
  );
  // The camera reports a move only once it has settled, so this is where it is headed.
  const aim = useRef({ center, region, searchKey: '' });

  const show = (target: MapRegion): void => {
    aim.current.region = target;
    cameraRef.current?.show(target);
  };

  const follow = useEffectEvent(() => {
    if (aim.current.center !== center) {
      aim.current.center = center;
      show(neighborhoodOf(center));
    }
    if (sought) {
      aim.current.searchKey = searchKey;
      show(regionAround(sought, BLOCK_METERS));
      onSoughtShown(sought);
    } else if (loaded && aim.current.searchKey !== searchKey) {
      aim.current.searchKey = searchKey;
      if (found.length > 0 && !found.some(sale => isIn(aim.current.region, sale))) {
        show(regionShowing([center, ...found.slice(0, NEAREST_BROUGHT_INTO_VIEW)]));
      }
    }
  });

  useEffect(() => {
    aim.current.region = region;
  }, [region]);

  useEffect(() => {
    if (ready) {
      follow();
    }
  }, [ready, center, sought, loaded, searchKey]);

  return { cameraRef, onReady: () => setReady(true), show };
};
