import type { Point } from '@saturhaul/domain';
import type { MapPadding, MapRegion } from '../../../src/device/map';
import { fromMercator, toMercator, type XY } from '../../streets/mercator';

/** The point in the middle of the whole map, padding included, and MapLibre's zoom level. */
export interface View extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 18;
const TILE_POINTS = 512;

export const clampZoom = (zoom: number): number => Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));

const worldSize = (zoom: number): number => TILE_POINTS * 2 ** zoom;

/** The view after its middle has moved by so many points on screen. */
export const shifted = (view: View, by: XY): View => {
  const { x, y } = toMercator(view);
  const world = worldSize(view.zoom);
  return { ...fromMercator({ x: x + by.x / world, y: y + by.y / world }), zoom: view.zoom };
};

export const toScreen = (view: View, { width, height }: Size, point: Point): XY => {
  const middle = toMercator(view);
  const { x, y } = toMercator(point);
  const world = worldSize(view.zoom);
  return { x: (x - middle.x) * world + width / 2, y: (y - middle.y) * world + height / 2 };
};

export const fromScreen = (view: View, { width, height }: Size, { x, y }: XY): Point => {
  const { lat, lng } = shifted(view, { x: x - width / 2, y: y - height / 2 });
  return { lat, lng };
};

/** Puts the point in the middle of what the padding leaves. */
export const viewAround = ({ lat, lng }: Point, zoom: number, padding: MapPadding): View =>
  shifted(
    { lat, lng, zoom },
    { x: (padding.right - padding.left) / 2, y: (padding.bottom - padding.top) / 2 },
  );

export const viewShowing = (region: MapRegion, size: Size, padding: MapPadding): View => {
  const north = toMercator({ lat: region.lat + region.latSpan / 2, lng: 0 });
  const south = toMercator({ lat: region.lat - region.latSpan / 2, lng: 0 });
  const world = Math.min(
    Math.max(1, size.width - padding.left - padding.right) / (region.lngSpan / 360),
    Math.max(1, size.height - padding.top - padding.bottom) / (south.y - north.y),
  );
  return viewAround(region, clampZoom(Math.log2(world / TILE_POINTS)), padding);
};

export const regionOf = (view: View, size: Size, padding: MapPadding): MapRegion => {
  const { top, left } = padding;
  const right = size.width - padding.right;
  const bottom = size.height - padding.bottom;
  const northWest = fromScreen(view, size, { x: left, y: top });
  const southEast = fromScreen(view, size, { x: right, y: bottom });
  return {
    ...fromScreen(view, size, { x: (left + right) / 2, y: (top + bottom) / 2 }),
    latSpan: northWest.lat - southEast.lat,
    lngSpan: southEast.lng - northWest.lng,
  };
};
