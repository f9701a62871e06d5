import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { MapCanvas } from '../../components/map/MapCanvas';
import { MapControls } from '../../components/map/MapControls';
import { RouteOverlay } from '../../components/map/RouteOverlay';
import { TrafficButton } from '../../components/map/TrafficButton';
import type { MapCamera, MapRegion } from '../../device/map';
import { TOUCH_SIZE } from '../../libs/theme';
import { regionShowing } from '../../libs/utils/region.utils';
import { useAppSelector } from '../../store/hooks';
import { selectOrigin } from '../../store/location/location.slice';
import { selectRouteStops } from '../../store/plan';
import { selectIsPremium } from '../../store/session/session.slice';

const MIN_HEIGHT = 128;
const CONTROLS_PADDING = { right: TOUCH_SIZE };
const EDGE_INSET = 16;
const TRAFFIC_LEGEND_INSET = 42;

/** Extends `bounds` so that it fits between `topInset` and EDGE_INSET on a map of `height` points. */
const addVerticalInsets = (bounds: MapRegion, height: number, topInset: number): MapRegion => {
  const degreesPerPoint = bounds.latSpan / (height - topInset - EDGE_INSET);
  return {
    ...bounds,
    lat: bounds.lat + ((topInset - EDGE_INSET) / 2) * degreesPerPoint,
    latSpan: height * degreesPerPoint,
  };
};

interface Props {
  date: string;
  expanded: boolean;
  onExpandedChange(expanded: boolean): void;
}

export const RouteMap = ({ date, expanded, onExpandedChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const stops = useAppSelector(state => selectRouteStops(state, date));
  const origin = useAppSelector(selectOrigin);
  // Reserved even with traffic off, because switching layers must not move the camera.
  const topInset = useAppSelector(selectIsPremium) ? TRAFFIC_LEGEND_INSET : EDGE_INSET;
  const cameraRef = useRef<MapCamera>(null);
  const [isReady, setReady] = useState(false);
  const [height, setHeight] = useState(MIN_HEIGHT);

  const bounds = regionShowing(stops.map(stop => stop.sale));
  const region = addVerticalInsets(bounds, height, topInset);
  const [initialRegion] = useState(region);
  const fitCamera = useEffectEvent(() => cameraRef.current?.show(region));

  // A reorder or check-off leaves the bounds unchanged, so the user's pan and zoom are kept.
  useEffect(() => {
    if (isReady && isFocused) {
      fitCamera();
    }
  }, [isReady, isFocused, height, bounds.lat, bounds.lng, bounds.latSpan, bounds.lngSpan]);

  const openSale = useCallback(
    (saleId: string) => navigation.navigate('SaleDetail', { saleId, date }),
    [navigation, date],
  );

  return (
    <View
      style={expanded ? styles.expanded : styles.collapsed}
      onLayout={event => setHeight(Math.max(event.nativeEvent.layout.height, MIN_HEIGHT))}
    >
      <MapCanvas
        ref={cameraRef}
        label={t('route.mapLabel')}
        initialRegion={initialRegion}
        padding={CONTROLS_PADDING}
        onReady={() => setReady(true)}
      >
        <RouteOverlay start={origin} stops={stops} onStopPress={openSale} />
      </MapCanvas>
      <MapControls>
        <TrafficButton />
        <IconButton
          icon={expanded ? 'arrow-collapse' : 'arrow-expand'}
          look="floating"
          label={t(expanded ? 'route.collapseMap' : 'route.expandMap')}
          onPress={() => onExpandedChange(!expanded)}
        />
      </MapControls>
    </View>
  );
};

const styles = StyleSheet.create({
  expanded: { flex: 1 },
  collapsed: { height: '30%', minHeight: MIN_HEIGHT },
});
