import { type EventPage, kindColor } from '@saturhaul/domain';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LayerButton } from '../../components/map/LayerButton';
import { MapCanvas } from '../../components/map/MapCanvas';
import { MapControls } from '../../components/map/MapControls';
import { MARKER_SIZE, MarkerDisc } from '../../components/map/MarkerDisc';
import { SaleMarker } from '../../components/map/SaleMarker';
import { useDevice } from '../../device/DeviceContext';
import type { MapCamera } from '../../device/map';
import { mapColors, swatchOf } from '../../libs/theme';
import { regionAround, regionShowing } from '../../libs/utils/region.utils';
import { getVisibleClusters, indexSales } from '../../libs/utils/cluster.utils';
import { ClusterMarker } from '../../components/map/ClusterMarker';

interface Props {
  event: EventPage;
  onOpenSale(saleId: string): void;
}

const DEFAULT_RADIUS_METERS = 800;
const NO_EXCLUDED_IDS = new Set<string>();

/** Reads `event.areaPolygon` only on mount, so a changed polygon needs a new `key`. */
export const EventMap = ({ event, onOpenSale }: Props): ReactElement => {
  const { t } = useTranslation();
  const { Area, Marker } = useDevice().map;
  const { width } = useWindowDimensions();
  const cameraRef = useRef<MapCamera>(null);
  const [outline] = useState(() => event.areaPolygon.map(([lat, lng]) => ({ lat, lng })));
  const [initialRegion] = useState(() =>
    outline.length > 0 ? regionShowing(outline) : regionAround(event, DEFAULT_RADIUS_METERS),
  );
  const [region, setRegion] = useState(initialRegion);
  const index = useMemo(() => indexSales(event.sales), [event.sales]);

  return (
    <View style={styles.container}>
      <MapCanvas
        ref={cameraRef}
        label={t('events.map')}
        initialRegion={initialRegion}
        onRegionSettled={setRegion}
      >
        {outline.length > 0 ? (
          <Area points={outline} stroke={mapColors.areaStroke} fill={mapColors.areaFill} />
        ) : (
          <Marker point={event} size={MARKER_SIZE} label={event.name}>
            <MarkerDisc swatch={swatchOf(kindColor('community'))} diameter={40} icon="home-group" />
          </Marker>
        )}
        {getVisibleClusters(index, region, width, NO_EXCLUDED_IDS).map(({ key, sales, ...point }) =>
          sales.length === 1 ? (
            <SaleMarker key={key} sale={sales[0]} onPress={onOpenSale} />
          ) : (
            <ClusterMarker
              key={key}
              clusterKey={key}
              {...point}
              count={sales.length}
              onPress={() => cameraRef.current?.show(regionShowing(sales))}
            />
          ),
        )}
      </MapCanvas>
      <MapControls>
        <LayerButton />
      </MapControls>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { aspectRatio: 3 / 2, width: '100%', maxHeight: 320 },
});
