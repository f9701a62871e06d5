import type { Point } from '@saturhaul/domain';
import { useState } from 'react';
import { usePositionWatch } from '../../libs/hooks/usePositionWatch';
import { useAppSelector } from '../../store/hooks';
import { selectMayLocate } from '../../store/location/location.selectors';

/** The latest fix while the screen is focused. The store's position ignores short moves. */
export const useLivePosition = (): Point | null => {
  const hasPermission = useAppSelector(selectMayLocate);
  const storedPosition = useAppSelector(state => state.location.position);
  const [latestFix, setLatestFix] = useState<Point | null>(null);
  usePositionWatch(setLatestFix);
  return hasPermission ? latestFix ?? storedPosition : null;
};
