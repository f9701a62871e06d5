import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { MapCanvas } from '../../components/map/MapCanvas';
import { MapControls } from '../../components/map/MapControls';
import { RouteOverlay } from '../../components/map/RouteOverlay';
import { TrafficButton } from '../../components/map/TrafficButton';
import type { MapCamera } from '../../device/map';
import { TOUCH_SIZE } from '../../libs/theme';
import { regionShowing } from '../../libs/utils/region.utils';
import { useAppSelector } from '../../store/hooks';
import { selectOrigin } from '../../store/location/location.slice';
import { selectRouteStops } from '../../store/plan';

const CONTROLS_PADDING = { right: TOUCH_SIZE };
/** The collapsed map is short, so markers at its top and bottom need an extra margin. */
const LAT_SPAN_SCALE = 1.2;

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
  const cameraRef = useRef<MapCamera>(null);
  const [isReady, setReady] = useState(false);
  const [height, setHeight] = useState(0);

  const bounds = regionShowing(stops.map(stop => stop.sale));
  const region = { ...bounds, latSpan: bounds.latSpan * LAT_SPAN_SCALE };
  const [initialRegion] = useState(region);
  const fitCamera = useEffectEvent(() => cameraRef.current?.show(region));

  // A reorder or check-off leaves the bounds unchanged, so the user's pan and zoom are kept.
  useEffect(() => {
    if (isReady && isFocused) {
      fitCamera();
    }
  }, [isReady, isFocused, height, region.lat, region.lng, region.latSpan, region.lngSpan]);

  const openSale = useCallback(
    (saleId: string) => navigation.navigate('SaleDetail', { saleId, date }),
    [navigation, date],
  );

  return (
    <View
      style={expanded ? styles.expanded : styles.collapsed}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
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
  collapsed: { height: '30%', minHeight: 128 },
});
