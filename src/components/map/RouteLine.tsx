import type { Point } from '@saturhaul/domain';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { mapColors } from '../../libs/theme';

/** Violet in a white casing: it reads on every layer, and no traffic color is near it. */
export const RouteLine = ({ points }: { points: readonly Point[] }): ReactNode => {
  const { Line } = useDevice().map;
  return (
    points.length > 1 && (
      <>
        <Line points={points} color={mapColors.lightRing} width={8} zIndex={1} />
        <Line points={points} color={mapColors.route} width={4} zIndex={2} />
      </>
    )
  );
};
