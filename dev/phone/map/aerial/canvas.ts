import { LINE, POLYGON, type Feature } from '../../../streets/features';

export type Brush = OffscreenCanvasRenderingContext2D;

/** Widths in tile units, which are about a meter. Later ones are drawn on top. */
const ROAD_WIDTHS: Record<string, number> = {
  major_rail: 12,
  service: 5,
  street_limited: 8,
  link: 8,
  street: 11,
  tertiary: 14,
  secondary: 17,
  primary: 20,
  motorway_link: 10,
  trunk: 20,
  motorway: 24,
};

export const createBrush = (side: number): Brush =>
  new OffscreenCanvas(side, side).getContext('2d', { willReadFrequently: true })!;

const trace = (brush: Brush, parts: Feature['parts']): void => {
  brush.beginPath();
  for (const part of parts) {
    part.forEach(({ x, y }, index) => (index ? brush.lineTo(x, y) : brush.moveTo(x, y)));
  }
};

/** A land use, or else the layer's name, such as `water`. */
const kindOf = ({ layer, properties }: Feature): string =>
  layer === 'landuse' ? String(properties.class) : layer;

export const fillAreas = (
  brush: Brush,
  features: Feature[],
  fills: Record<string, Brush['fillStyle']>,
): void => {
  const areas = features.filter(({ type }) => type === POLYGON);
  for (const [kind, fill] of Object.entries(fills)) {
    brush.fillStyle = fill;
    for (const { parts } of areas.filter(area => kindOf(area) === kind)) {
      trace(brush, parts);
      brush.fill();
    }
  }
};

export const roadsOf = (features: Feature[], ...classes: string[]): Feature['parts'] =>
  features
    .filter(({ layer, type }) => layer === 'road' && type === LINE)
    .filter(({ properties }) => classes.includes(String(properties.class)))
    .filter(({ properties }) => properties.structure !== 'tunnel')
    .flatMap(({ parts }) => parts);

export const strokeRoads = (
  brush: Brush,
  features: Feature[],
  colorOf: (roadClass: string) => string,
  widthOf: (trueWidth: number) => number,
): void => {
  brush.lineJoin = 'bevel';
  for (const [roadClass, width] of Object.entries(ROAD_WIDTHS)) {
    brush.strokeStyle = colorOf(roadClass);
    brush.lineWidth = widthOf(width);
    for (const road of roadsOf(features, roadClass)) {
      trace(brush, [road]);
      brush.stroke();
    }
  }
};
