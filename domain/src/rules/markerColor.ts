import type { SaleKind } from '../shapes/sale';

/** A color is an index into this list. The first eight are free. */
export const MARKER_COLOR_NAMES = [
  'green',
  'blue',
  'purple',
  'brown',
  'teal',
  'orange',
  'pink',
  'yellow',
  'red',
  'lime',
  'sky',
  'navy',
  'lavender',
  'maroon',
  'mint',
  'slate',
] as const;

export type MarkerColorName = (typeof MARKER_COLOR_NAMES)[number];

// Most free colors belong to no kind, so that a free shopper's own colors stand out.
const KIND_COLORS: Record<SaleKind, MarkerColorName> = {
  yard: 'green',
  garage: 'blue',
  estate: 'maroon',
  rummage: 'brown',
  tag: 'slate',
  moving: 'navy',
  community: 'red',
};

export const kindColor = (kind: SaleKind): number => MARKER_COLOR_NAMES.indexOf(KIND_COLORS[kind]);

export const markerColor = (
  kind: SaleKind,
  userColor: number | null | undefined,
  keywordColor: number | undefined,
): number => userColor ?? keywordColor ?? kindColor(kind);
