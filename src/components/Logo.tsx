import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { palettes } from '../libs/theme';

const { accent, page } = palettes.light;

/** The drawing of assets/images/logo.svg. */
export const Logo = ({ size }: { size: number }): ReactElement => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
    <Rect width={96} height={96} rx={22} fill={accent} />
    <Path
      fill={page}
      fillRule="evenodd"
      d="M48 14A27 27 0 0 0 27 58L45.2 81.6A3.5 3.5 0 0 0 50.8 81.6L69 58A27 27 0 0 0 48 14ZM48 19.5A4 4 0 1 1 48 27.5A4 4 0 1 1 48 19.5ZM46 34A2 2 0 0 1 50 34V37H54A2 2 0 0 1 54 41H46A3 3 0 0 0 46 47H50A7 7 0 0 1 50 61V64A2 2 0 0 1 46 64V61H42A2 2 0 0 1 42 57H50A3 3 0 0 0 50 51H46A7 7 0 0 1 46 37Z"
    />
  </Svg>
);
