import type { ReactElement } from 'react';
import { Circle as NativeCircle, Polygon, Polyline } from 'react-native-maps';
import type { MapAreaProps, MapCircleProps, MapLineProps } from '../../map';
import { toLatLng } from './coordinates';

const OUTLINE_WIDTH = 2;

export const Line = ({ points, color, width, zIndex }: MapLineProps): ReactElement => (
  <Polyline
    coordinates={points.map(toLatLng)}
    strokeColor={color}
    strokeWidth={width}
    zIndex={zIndex}
    lineCap="round"
    lineJoin="round"
  />
);

export const Area = ({ points, stroke, fill }: MapAreaProps): ReactElement => (
  <Polygon
    coordinates={points.map(toLatLng)}
    strokeColor={stroke}
    strokeWidth={OUTLINE_WIDTH}
    fillColor={fill}
  />
);

export const Circle = ({ center, radiusMeters, stroke, fill }: MapCircleProps): ReactElement => (
  <NativeCircle
    center={toLatLng(center)}
    radius={radiusMeters}
    strokeColor={stroke}
    strokeWidth={OUTLINE_WIDTH}
    fillColor={fill}
  />
);
