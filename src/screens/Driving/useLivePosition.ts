import { useFocusEffect } from '@react-navigation/native';
import type { Point } from '@saturhaul/domain';
import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMayLocate } from '../../store/location/location.selectors';
import { locate } from '../../store/location/location.thunks';

/**
 * The device position, updated while the screen is focused. Fixes stay in component state because
 * the store's position is the search center, and each change to it runs a search.
 */
export const useLivePosition = (): Point | null => {
  const dispatch = useAppDispatch();
  const { location } = useDevice();
  const hasPermission = useAppSelector(selectMayLocate);
  const storedPosition = useAppSelector(state => state.location.position);
  const [latestFix, setLatestFix] = useState<Point | null>(null);

  useFocusEffect(
    useCallback(
      () => (hasPermission ? location.watch(setLatestFix) : undefined),
      [hasPermission, location],
    ),
  );

  // Refreshes the store on exit, so that the Route tab estimates from the new position.
  useEffect(() => {
    return () => {
      void dispatch(locate({ prompt: false }));
    };
  }, [dispatch]);

  return hasPermission ? latestFix ?? storedPosition : null;
};
