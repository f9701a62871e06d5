import type { XY } from '../../streets/mercator';

const SLOP = 3;

/** Follows a pressed pointer. Neither callback runs for a press that stays in place. */
export const followDrag = (
  press: PointerEvent,
  onMove: (offset: XY) => void,
  onEnd: (offset: XY) => void,
): void => {
  const owner = press.currentTarget as HTMLElement;
  const released = new AbortController();
  const { signal } = released;
  let offset: XY | undefined;

  const move = ({ clientX, clientY }: PointerEvent): void => {
    const moved = { x: clientX - press.clientX, y: clientY - press.clientY };
    if (offset || Math.hypot(moved.x, moved.y) > SLOP) {
      owner.setPointerCapture(press.pointerId);
      offset = moved;
      onMove(offset);
    }
  };
  const release = (): void => {
    released.abort();
    if (offset) {
      onEnd(offset);
    }
  };
  window.addEventListener('pointermove', move, { signal });
  window.addEventListener('pointerup', release, { signal });
  window.addEventListener('pointercancel', release, { signal });
};
