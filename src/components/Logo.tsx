import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { palettes } from '../libs/theme';

const { accent, page } = palettes.light;

/** The drawing of assets/images/logo.svg. */
export const Logo = ({ size }: { size: number }): ReactElement => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
    <Rect width={96} height={96} rx={22} fill={accent} />
    <Path
      fill={page}
      d="M48 18a26 26 0 0 0-20 42.6l17.2 21.7a3.6 3.6 0 0 0 5.6 0L68 60.6A26 26 0 0 0 48 18Z"
    />
    <Circle cx={48} cy={27.5} r={4} fill={accent} />
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path stroke={page} strokeWidth={2.4} d="M49 19c1.5-7 7-10 12-8s9 2 12-1" />
      <Path
        stroke={accent}
        strokeWidth={4}
        d="M54.5 44.5c-1-2.3-3.4-3.5-6.5-3.5-3.8 0-6.5 2-6.5 5 0 6.8 13.5 3.2 13.5 10.5 0 3.2-3 5.2-7 5.2-3.5 0-6-1.4-7-4M48 37.5V41m0 21v3.5"
      />
    </G>
  </Svg>
);
