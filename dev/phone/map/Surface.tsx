import type { MapLayers } from '@saturhaul/domain';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';
import type { MapSurfaceProps } from '../../../src/device/map';
import { conditions } from '../state';
import { LiveMapContext, openMap, type LiveMap } from './liveMap';
import { UserDot } from './Marker';

const { createGround } = await (conditions.get().map === 'plain'
  ? import('./plainGround')
  : import('./streetGround'));

const simulatedNotice = ({ base, traffic }: MapLayers): string => {
  const parts = [base === 'satellite' && 'imagery', traffic && 'traffic'].filter(Boolean);
  return parts.length > 0 ? `Simulated ${parts.join(' and ')}` : '';
};

export const Surface = (props: MapSurfaceProps): ReactElement => {
  const { ref, label, layers, padding, interactive, showsUser, children } = props;
  const { base, scheme, traffic } = layers;
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LiveMap | null>(null);
  const latest = useRef({ props, map });
  useLayoutEffect(() => {
    latest.current = { props, map };
  });

  useImperativeHandle(
    ref,
    () => ({
      show: region => latest.current.map?.show(region),
      centerOn: point => latest.current.map?.centerOn(point),
    }),
    [],
  );

  useEffect(() => {
    const surface = element.current!;
    let opened: LiveMap | undefined;
    // A screen that is out of sight has no size. Its map waits, or stays as it was.
    const observer = new ResizeObserver(([{ contentRect: size }]) => {
      if (size.width > 0 && size.height > 0) {
        opened?.resize(size);
        opened ??= openMap(createGround, surface, size, () => latest.current.props);
        setMap(opened);
      }
    });
    observer.observe(surface);
    return () => {
      observer.disconnect();
      opened?.remove();
      setMap(null);
    };
  }, []);

  useLayoutEffect(() => {
    map?.setLayers({ base, scheme, traffic });
  }, [map, base, scheme, traffic]);

  useLayoutEffect(() => {
    latest.current.map?.applyPadding();
  }, [padding.top, padding.right, padding.bottom, padding.left]);

  useEffect(() => {
    if (map) {
      latest.current.props.onReady?.();
    }
  }, [map]);

  return (
    <div
      ref={element}
      className="map map-fill"
      role="group"
      aria-label={label}
      data-base={base}
      data-traffic={traffic}
      data-interactive={interactive}
    >
      <div className="map-fill" />
      <div className="map-credits" style={padding}>
        <span>{simulatedNotice(layers)}</span>
        <span>© OpenStreetMap contributors</span>
      </div>
      {map &&
        createPortal(
          <LiveMapContext value={map}>
            {showsUser && <UserDot />}
            {children}
          </LiveMapContext>,
          map.overlay,
        )}
    </div>
  );
};
