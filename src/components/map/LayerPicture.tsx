import type { MapLayers } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { mapColors, tileColors } from '../../libs/theme';

const ROOFS = [
  [5, 8],
  [19, 8],
  [5, 21],
  [19, 21],
  [45, 8],
  [59, 8],
  [45, 21],
  [59, 21],
  [5, 43],
  [19, 43],
  [5, 55],
  [19, 55],
  [5, 77],
  [19, 77],
  [45, 77],
  [59, 77],
  [85, 8],
  [85, 21],
  [85, 43],
];
const TREES = [
  [49, 47],
  [57, 52],
  [66, 46],
  [51, 59],
  [67, 59],
  [17, 18],
  [57, 18],
  [17, 53],
  [88, 59],
  [101, 13],
  [87, 81],
];
const TRAFFIC_STRETCHES = ['M0 35H37V0', 'M37 35H78', 'M78 35V69', 'M78 69V90'];

/** A drawing of a few blocks in a layer's colors, which fills its parent. */
export const LayerPicture = ({
  base,
  traffic,
}: Pick<MapLayers, 'base' | 'traffic'>): ReactElement => {
  const { land, road, park, water, roof } = tileColors[base];
  const aerial = base === 'satellite';
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 120 90"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={120} height={90} fill={land} />
      <Rect x={42} y={40} width={31} height={24} rx={2} fill={park} opacity={aerial ? 0.45 : 1} />
      <Path d="M0 35H120M0 69H100M37 0V90M78 0V90" stroke={road} strokeWidth={5} />
      <Path d="M120 0H112C104 22 112 34 102 52S98 78 94 90H120Z" fill={water} />
      {ROOFS.map(([x, y]) => (
        <G key={`${x},${y}`}>
          <Rect x={x} y={y} width={10} height={7} rx={0.5} fill={roof} />
          {aerial && (
            <Rect
              x={x}
              y={y + 3.5}
              width={10}
              height={3.5}
              fill={mapColors.darkRing}
              opacity={0.25}
            />
          )}
        </G>
      ))}
      {aerial &&
        TREES.map(([x, y]) => <Circle key={`${x},${y}`} cx={x} cy={y} r={4} fill={park} />)}
      {traffic &&
        TRAFFIC_STRETCHES.map((stretch, speed) => (
          <Path
            key={stretch}
            d={stretch}
            fill="none"
            stroke={mapColors.traffic[speed]}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
    </Svg>
  );
};
