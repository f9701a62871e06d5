import { binVisits, type Heatmap } from '@saturhaul/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MapCanvas } from '../../components/map/MapCanvas';
import { useDevice } from '../../device/DeviceContext';
import { mapColors, radius, space } from '../../libs/theme';
import { regionShowing } from '../../libs/utils/region.utils';
import { HeatGradient } from './HeatGradient';

/** Bounds the marker count for any number of visits. */
const MAX_CELLS_PER_AXIS = 14;
const MARKER_SIZE = 56;
const LEGEND_SWATCH_SIZE = 22;
const LEVEL_COUNT: number = mapColors.heat.length;

export const VisitedHeatmap = ({ visits, tracks }: Heatmap): ReactElement => {
  const { t } = useTranslation();
  const { Line, Marker } = useDevice().map;
  const [initialRegion] = useState(() => regionShowing(visits));
  const [region, setRegion] = useState(initialRegion);

  const spanDegrees = Math.max(region.latSpan, region.lngSpan);
  // Rounded up to a power of two, so that panning doesn't change the grid.
  const cellDegrees = 2 ** Math.ceil(Math.log2(spanDegrees / MAX_CELLS_PER_AXIS));
  const bins = useMemo(() => binVisits(visits, cellDegrees), [visits, cellDegrees]);
  const maxVisitCount = bins.reduce((max, bin) => Math.max(max, bin.visitCount), LEVEL_COUNT);
  const visibleBins = bins.filter(
    ({ lat, lng }) =>
      Math.abs(lat - region.lat) <= (region.latSpan + cellDegrees) / 2 &&
      Math.abs(lng - region.lng) <= (region.lngSpan + cellDegrees) / 2,
  );

  return (
    <>
      <MapCanvas
        label={t('hunts.heatmap.label')}
        initialRegion={initialRegion}
        onRegionSettled={setRegion}
        style={styles.map}
      >
        {tracks.map((track, index) => (
          <Line key={index} points={track} color={mapColors.track} width={2} />
        ))}
        {visibleBins.map(bin => {
          const level = Math.ceil((bin.visitCount / maxVisitCount) * LEVEL_COUNT) - 1;
          return (
            <Marker
              key={[bin.lat, bin.lng, level].join()}
              point={bin}
              size={MARKER_SIZE}
              zIndex={level + 1}
              label={t('hunts.heatmap.visits', { count: bin.visitCount })}
            >
              <HeatGradient level={level} size={MARKER_SIZE} />
            </Marker>
          );
        })}
      </MapCanvas>
      <View aria-hidden style={styles.legend}>
        <AppText variant="caption" tone="muted">
          {t('hunts.heatmap.fewer')}
        </AppText>
        {mapColors.heat.map((color, level) => (
          <HeatGradient key={color} level={level} size={LEGEND_SWATCH_SIZE} />
        ))}
        <AppText variant="caption" tone="muted">
          {t('hunts.heatmap.more')}
        </AppText>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  map: { height: 260, borderRadius: radius.card },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
});
