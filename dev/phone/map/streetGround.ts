import { addProtocol, Map as MapLibre, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { AERIAL_PROTOCOL, loadAerialTile } from './aerial/source';
import { MAX_ZOOM, MIN_ZOOM } from './camera';
import type { CreateGround } from './ground';
import { styleFor } from './style';

const GLIDE_MS = 350;

setWorkerUrl(workerUrl);
addProtocol(AERIAL_PROTOCOL, loadAerialTile);

export const createGround: CreateGround = ({ container, view, layers, ...options }) => {
  const element = container.appendChild(document.createElement('div'));
  element.className = 'map-fill';
  const map = new MapLibre({
    container: element,
    style: styleFor(layers),
    center: [view.lng, view.lat],
    zoom: view.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    trackResize: false,
    attributionControl: false,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('move', options.onMove);
  map.on('moveend', options.onSettled);
  map.on('drag', options.onPan);
  map.on('click', ({ originalEvent }) => options.onClick(originalEvent));
  map.on('movestart', () => options.onDrawn(false));
  map.on('idle', () => options.onDrawn(true));
  const styleLoaded = map.once('style.load');

  return {
    element: map.getCanvasContainer(),
    view: () => ({ lat: map.getCenter().lat, lng: map.getCenter().lng, zoom: map.getZoom() }),
    moveTo: ({ lat, lng, zoom }, animated) =>
      map.easeTo({ center: [lng, lat], zoom, duration: animated ? GLIDE_MS : 0 }),
    async setLayers(next) {
      options.onDrawn(false);
      await styleLoaded;
      map.setStyle(styleFor(next)).triggerRepaint();
    },
    resize: () => map.resize(),
    remove() {
      map.remove();
      element.remove();
    },
  };
};
