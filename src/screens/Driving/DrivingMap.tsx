import type { Point } from '@saturhaul/domain';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { MapCanvas } from '../../components/map/MapCanvas';
import { MapControls } from '../../components/map/MapControls';
import { RouteOverlay } from '../../components/map/RouteOverlay';
import { useDevice } from '../../device/DeviceContext';
import type { MapCamera, MapPadding } from '../../device/map';
import { regionAround } from '../../libs/utils/region.utils';
import { useAppSelector } from '../../store/hooks';
import type { RouteStop } from '../../store/plan';
import { useTimedFlag } from './useTimedFlag';

const VIEW_RADIUS_METERS = 700;
const PAN_TIMEOUT_MS = 10_000;

interface Props {
  stops: readonly RouteStop[];
  position: Point | null;
  padding: Pick<MapPadding, 'top' | 'bottom'>;
}

const NoPositionBanner = (): ReactElement => {
  const { t } = useTranslation();
  const { links } = useDevice();
  const isDenied = useAppSelector(state => state.location.status === 'denied');
  const settingsAction = { label: t('common.settings'), onPress: () => links.openSystemSettings() };
  return (
    <Banner
      look="floating"
      icon="crosshairs-question"
      text={t(isDenied ? 'route.driving.noLocation' : 'route.driving.noFix')}
      action={isDenied ? settingsAction : undefined}
      style={styles.banner}
    />
  );
};

/** Follows `position`, or the next stop while it is null. A pan suspends following briefly. */
export const DrivingMap = ({ stops, position, padding }: Props): ReactElement => {
  const { t } = useTranslation();
  const cameraRef = useRef<MapCamera>(null);
  const [isReady, setReady] = useState(false);
  const [isPanned, setPanned] = useTimedFlag(PAN_TIMEOUT_MS);
  const center = position ?? stops.find(stop => !stop.visited)?.sale;
  const [initialRegion] = useState(center && regionAround(center, VIEW_RADIUS_METERS));

  useEffect(() => {
    if (isReady && !isPanned && center) {
      cameraRef.current?.centerOn(center);
    }
  }, [isReady, isPanned, center, padding.top, padding.bottom]);

  return (
    <View style={StyleSheet.absoluteFill}>
      {initialRegion && (
        <MapCanvas
          ref={cameraRef}
          label={t('route.driving.mapLabel')}
          initialRegion={initialRegion}
          padding={padding}
          underStatusBar
          remarks={!position && <NoPositionBanner />}
          onReady={() => setReady(true)}
          onPan={() => setPanned(true)}
        >
          <RouteOverlay start={position} stops={stops} />
        </MapCanvas>
      )}
      {isPanned && (
        <MapControls top={padding.top}>
          <IconButton
            icon="crosshairs-gps"
            look="floating"
            label={t('route.driving.recenter')}
            onPress={() => setPanned(false)}
          />
        </MapControls>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ banner: { alignSelf: 'stretch' } });
