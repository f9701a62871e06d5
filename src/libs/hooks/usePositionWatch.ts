import { useFocusEffect } from '@react-navigation/native';
import type { Point } from '@saturhaul/domain';
import { useCallback } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMayLocate } from '../../store/location/location.selectors';
import { updatePosition } from '../../store/location/location.thunks';

/** Keeps the store's position current while the screen is focused. `onFix` must be stable. */
export const usePositionWatch = (onFix?: (fix: Point) => void): void => {
  const dispatch = useAppDispatch();
  const { location } = useDevice();
  const hasPermission = useAppSelector(selectMayLocate);

  useFocusEffect(
    useCallback(() => {
      if (hasPermission) {
        return location.watch(fix => {
          dispatch(updatePosition(fix));
          onFix?.(fix);
        });
      }
    }, [dispatch, hasPermission, location, onFix]),
  );
};
