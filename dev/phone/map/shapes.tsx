import { boundsAround, type Point } from '@saturhaul/domain';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import type { MapAreaProps, MapCircleProps, MapLineProps } from '../../../src/device/map';
import { useLiveMap } from './liveMap';

interface ShapeProps extends MapAreaProps {
  shape: 'line' | 'area' | 'circle';
  width?: number;
  zIndex?: number;
}

const CIRCLE_CORNERS = 72;

const Shape = ({ shape, points, stroke, fill, width = 2, zIndex }: ShapeProps): ReactElement => {
  const map = useLiveMap();
  const ref = useRef<SVGPathElement>(null);
  useLayoutEffect(() => {
    const path = ref.current!;
    return map.follow(() => {
      const corners = points.map(map.toScreen).map(({ x, y }) => `${x},${y}`);
      const end = shape === 'line' ? '' : 'Z';
      path.setAttribute('d', corners.length > 0 ? `M${corners.join('L')}${end}` : '');
    });
  }, [map, points, shape]);

  return (
    <svg className="map-shape" aria-hidden style={{ zIndex }}>
      <path ref={ref} data-shape={shape} stroke={stroke} strokeWidth={width} fill={fill} />
    </svg>
  );
};

export const Line = ({ color, ...line }: MapLineProps): ReactElement => (
  <Shape shape="line" stroke={color} fill="none" {...line} />
);

export const Area = (area: MapAreaProps): ReactElement => <Shape shape="area" {...area} />;

export const Circle = ({ center, radiusMeters, ...colors }: MapCircleProps): ReactElement => {
  const { north, east } = boundsAround(center, radiusMeters);
  const points = Array.from({ length: CIRCLE_CORNERS }, (_, corner): Point => {
    const angle = (2 * Math.PI * corner) / CIRCLE_CORNERS;
    return {
      lat: center.lat + (north - center.lat) * Math.sin(angle),
      lng: center.lng + (east - center.lng) * Math.cos(angle),
    };
  });
  return <Shape shape="circle" points={points} {...colors} />;
};
