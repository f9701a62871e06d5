import type { ReactElement } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { mapColors } from '../../libs/theme';

interface Props {
  /** An index into `mapColors.heat`. */
  level: number;
  size: number;
}

const { heat } = mapColors;

export const HeatGradient = ({ level, size }: Props): ReactElement => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
    <Defs>
      <RadialGradient id={`heat${level}`}>
        <Stop offset={0.15} stopColor={heat[level]} stopOpacity={0.95} />
        <Stop offset={0.5} stopColor={heat[Math.max(level - 1, 0)]} stopOpacity={0.55} />
        <Stop offset={1} stopColor={heat[0]} stopOpacity={0} />
      </RadialGradient>
    </Defs>
    <Circle cx={50} cy={50} r={50} fill={`url(#heat${level})`} />
  </Svg>
);
