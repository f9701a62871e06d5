import type { MapLayers, Point } from '@saturhaul/domain';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';

/** A center, and the degrees that are in view around it. */
export interface MapRegion extends Point {
  latSpan: number;
  lngSpan: number;
}

/** Points at each edge that the app covers. The logo, legal link and camera keep clear of them. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Moves made before `onReady` are dropped. */
export interface MapCamera {
  show(region: MapRegion): void;
  centerOn(point: Point): void;
}

export interface MapSurfaceProps {
  ref?: Ref<MapCamera>;
  label: string;
  layers: MapLayers;
  initialRegion: MapRegion;
  padding: MapPadding;
  interactive: boolean;
  showsUser: boolean;
  /** Android fires this again whenever the screen is re-attached. */
  onReady?(): void;
  onRegionSettled?(region: MapRegion): void;
  /** A press on the map itself, never the echo of a press on a marker. */
  onPress?(point: Point): void;
  onPan?(): void;
  children?: ReactNode;
}

/** Centered on its point. Android keeps a bitmap of the child, so a new look needs a new `key`. */
export interface MapMarkerProps {
  point: Point;
  /** The side of the square that the child fills. */
  size: number;
  label: string;
  zIndex?: number;
  onPress?(): void;
  /** Makes the marker draggable. */
  onDragEnd?(point: Point): void;
  children: ReactElement;
}

export interface MapLineProps {
  points: readonly Point[];
  color: string;
  width: number;
  zIndex?: number;
}

interface ShapeColors {
  stroke: string;
  fill: string;
}

export interface MapAreaProps extends ShapeColors {
  points: readonly Point[];
}

export interface MapCircleProps extends ShapeColors {
  center: Point;
  radiusMeters: number;
}

export interface MapKit {
  Surface: ComponentType<MapSurfaceProps>;
  Marker: ComponentType<MapMarkerProps>;
  Line: ComponentType<MapLineProps>;
  Area: ComponentType<MapAreaProps>;
  Circle: ComponentType<MapCircleProps>;
}
