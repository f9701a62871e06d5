import { clampZoom, shifted, type View } from './camera';
import { followDrag } from './drag';
import type { CreateGround } from './ground';

const WHEEL_PER_ZOOM_LEVEL = 300;

/** One flat color for each layer (see map.css), moved by dragging and by the wheel. */
export const createGround: CreateGround = ({ container, ...options }) => {
  const element = container.appendChild(document.createElement('div'));
  element.className = 'map-fill';
  let { view } = options;
  let dragged = false;

  const moveTo = (next: View): void => {
    view = next;
    options.onMove();
    options.onSettled();
  };

  element.onpointerdown = press => {
    const start = view;
    dragged = false;
    followDrag(
      press,
      ({ x, y }) => {
        dragged = true;
        view = shifted(start, { x: -x, y: -y });
        options.onPan();
        options.onMove();
      },
      options.onSettled,
    );
  };
  element.onclick = event => dragged || options.onClick(event);
  element.onwheel = event => {
    event.preventDefault();
    moveTo({ ...view, zoom: clampZoom(view.zoom - event.deltaY / WHEEL_PER_ZOOM_LEVEL) });
  };

  return {
    element,
    view: () => view,
    moveTo,
    setLayers: () => options.onDrawn(true),
    resize: () => moveTo(view),
    remove: () => element.remove(),
  };
};
