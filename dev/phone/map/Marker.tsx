import type { Point } from '@saturhaul/domain';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useSyncExternalStore,
  type ReactElement,
  type RefObject,
} from 'react';
import type { MapMarkerProps } from '../../../src/device/map';
import type { XY } from '../../streets/mercator';
import { conditions } from '../state';
import { followDrag } from './drag';
import { useLiveMap } from './liveMap';

// On a phone every marker lies above every line, whatever their zIndex.
const ABOVE_SHAPES = 1000;

const place = (element: HTMLElement, { x, y }: XY): void => {
  element.style.translate = `calc(${x}px - 50%) calc(${y}px - 50%)`;
};

const usePinnedTo = ({ lat, lng }: Point): RefObject<HTMLDivElement | null> => {
  const map = useLiveMap();
  const ref = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const element = ref.current!;
    return map.follow(() => place(element, map.toScreen({ lat, lng })));
  }, [map, lat, lng]);
  return ref;
};

export const Marker = (props: MapMarkerProps): ReactElement => {
  const { point, size, label, zIndex = 0, onPress, onDragEnd, children } = props;
  const map = useLiveMap();
  const ref = usePinnedTo(point);

  useEffect(() => {
    if (!onDragEnd) {
      return;
    }
    const element = ref.current!;
    const detached = new AbortController();
    const { signal } = detached;
    // React's handlers would run too late to keep the map from panning.
    for (const type of ['pointerdown', 'mousedown', 'touchstart']) {
      element.addEventListener(type, event => event.stopPropagation(), { signal });
    }
    const drag = (press: PointerEvent): void => {
      const start = map.toScreen(point);
      const movedBy = ({ x, y }: XY): XY => ({ x: start.x + x, y: start.y + y });
      followDrag(
        press,
        offset => place(element, movedBy(offset)),
        offset => onDragEnd(map.fromScreen(movedBy(offset))),
      );
    };
    element.addEventListener('pointerdown', drag, { signal });
    return () => detached.abort();
  }, [map, ref, point, onDragEnd]);

  return (
    <div
      ref={ref}
      className="map-marker"
      role="button"
      tabIndex={onPress ? 0 : -1}
      aria-label={label}
      data-lat={point.lat}
      data-lng={point.lng}
      style={{ width: size, height: size, zIndex: ABOVE_SHAPES + zIndex }}
      onClick={() => onPress?.()}
      onKeyDown={({ key }) => (key === 'Enter' || key === ' ') && onPress?.()}
    >
      {children}
    </div>
  );
};

const Dot = ({ point }: { point: Point }): ReactElement => (
  <div ref={usePinnedTo(point)} className="map-user" />
);

export const UserDot = (): ReactElement | null => {
  const { position, location } = useSyncExternalStore(conditions.subscribe, conditions.get);
  return position && location === 'granted' ? <Dot point={position} /> : null;
};
