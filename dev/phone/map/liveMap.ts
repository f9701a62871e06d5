import type { MapLayers, Point } from '@saturhaul/domain';
import { createContext, useContext } from 'react';
import type { MapCamera, MapSurfaceProps } from '../../../src/device/map';
import type { Unsubscribe } from '../../../src/types/listener.types';
import type { XY } from '../../streets/mercator';
import { conditions } from '../state';
import { fromScreen, regionOf, toScreen, viewAround, viewShowing, type Size } from './camera';
import type { CreateGround } from './ground';

/** A map that is ready: its camera, and what markers and shapes need to follow it. */
export interface LiveMap extends MapCamera {
  overlay: HTMLElement;
  toScreen(point: Point): XY;
  fromScreen(position: XY): Point;
  /** Calls the listener now and after each move. */
  follow(listener: () => void): Unsubscribe;
  setLayers(layers: MapLayers): void;
  applyPadding(): void;
  resize(size: Size): void;
  remove(): void;
}

export const openMap = (
  createGround: CreateGround,
  surface: HTMLElement,
  initialSize: Size,
  props: () => MapSurfaceProps,
): LiveMap => {
  const followers = new Set<() => void>();
  let size = initialSize;
  let { padding } = props();
  /** Where a camera move that is under way will end. */
  let targetZoom: number | undefined;
  let pendingReport: number | undefined;

  const reportRegion = (): void => {
    const region = regionOf(ground.view(), size, padding);
    surface.dataset.camera = JSON.stringify({ ...region, zoom: ground.view().zoom });
    props().onRegionSettled?.(region);
  };
  // A phone's map answers over the bridge, never inside the call that moved it.
  const settle = (): void => {
    targetZoom = undefined;
    window.clearTimeout(pendingReport);
    pendingReport = window.setTimeout(reportRegion);
  };

  const ground = createGround({
    container: surface.firstElementChild as HTMLElement,
    view: viewShowing(props().initialRegion, size, padding),
    layers: props().layers,
    onMove: () => followers.forEach(follower => follower()),
    onSettled: settle,
    onPan: () => props().onPan?.(),
    onClick({ target, clientX, clientY }) {
      if (!(target as Element).closest('.map-marker')) {
        const { left, top } = surface.getBoundingClientRect();
        props().onPress?.(fromScreen(ground.view(), size, { x: clientX - left, y: clientY - top }));
      }
    },
    onDrawn: drawn => (surface.dataset.drawn = String(drawn)),
  });
  settle();

  const glideTo = (point: Point, zoom: number): void => {
    ground.moveTo(viewAround(point, zoom, props().padding), true);
    targetZoom = ground.view().zoom === zoom ? undefined : zoom;
  };

  return {
    overlay: ground.element,
    show: region => glideTo(region, viewShowing(region, size, props().padding).zoom),
    centerOn: point => glideTo(point, targetZoom ?? ground.view().zoom),
    toScreen: point => toScreen(ground.view(), size, point),
    fromScreen: position => fromScreen(ground.view(), size, position),
    follow(listener) {
      listener();
      followers.add(listener);
      return () => followers.delete(listener);
    },
    setLayers: ground.setLayers,
    applyPadding() {
      const center = regionOf(ground.view(), size, padding);
      padding = props().padding;
      // Google's map recenters on each change of padding.
      if (conditions.get().platform === 'android') {
        ground.moveTo(viewAround(center, ground.view().zoom, padding), false);
      }
    },
    resize(next) {
      if (next.width !== size.width || next.height !== size.height) {
        size = next;
        ground.resize();
      }
    },
    remove() {
      ground.remove();
      window.clearTimeout(pendingReport);
    },
  };
};

export const LiveMapContext = createContext<LiveMap | null>(null);

export const useLiveMap = (): LiveMap => {
  const map = useContext(LiveMapContext);
  if (!map) {
    throw new Error('Markers and shapes belong inside a map.');
  }
  return map;
};
