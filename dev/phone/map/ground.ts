import type { MapLayers } from '@saturhaul/domain';
import type { View } from './camera';

export interface GroundOptions {
  container: HTMLElement;
  view: View;
  layers: MapLayers;
  onMove(): void;
  onSettled(): void;
  onPan(): void;
  /** A click that ended no drag. */
  onClick(event: MouseEvent): void;
  /** Whether the picture is complete. */
  onDrawn(drawn: boolean): void;
}

/** What lies under the markers: it draws the land and turns gestures into camera moves. */
export interface Ground {
  /** Gestures that begin on this element's children move the map too. */
  element: HTMLElement;
  view(): View;
  moveTo(view: View, animated: boolean): void;
  setLayers(layers: MapLayers): void;
  resize(): void;
  remove(): void;
}

export type CreateGround = (options: GroundOptions) => Ground;
