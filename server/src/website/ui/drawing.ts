import { html, type Html, type HtmlValue, type Point } from '@saturhaul/domain';

const WIDTH = 400;
const HEIGHT = 260;
const FILL_RATIO = 0.8;
/** Prevents division by zero when all points share a latitude or longitude. */
const MIN_SPAN_DEGREES = 1e-5;

type Projection = (point: Point) => { x: string; y: string };

const measureRange = (degrees: number[]): { center: number; span: number } => {
  const [min, max] = [Math.min(...degrees), Math.max(...degrees)];
  return { center: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_DEGREES) };
};

/** Returns a north-up equirectangular projection that fits `points` into a drawing's viewBox. */
export const createProjection = (points: readonly Point[]): Projection => {
  const latRange = measureRange(points.map(point => point.lat));
  const lngRange = measureRange(points.map(point => point.lng));
  const lngFactor = Math.cos((latRange.center * Math.PI) / 180);
  const scale = FILL_RATIO * Math.min(WIDTH / (lngRange.span * lngFactor), HEIGHT / latRange.span);
  return ({ lat, lng }) => ({
    x: (WIDTH / 2 + (lng - lngRange.center) * lngFactor * scale).toFixed(1),
    y: (HEIGHT / 2 - (lat - latRange.center) * scale).toFixed(1),
  });
};

/** Wraps projected SVG `shapes`. The website has no map tiles to put under them. */
export const renderDrawing = (label: string, shapes: HtmlValue): Html =>
  html`<svg class="drawing" viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="${label}">
    ${shapes}
  </svg>`;
