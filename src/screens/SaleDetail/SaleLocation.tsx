import type { Sale } from '@saturhaul/domain';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { MapCanvas } from '../../components/map/MapCanvas';
import { SaleMarker } from '../../components/map/SaleMarker';
import { PillButton } from '../../components/PillButton';
import { Section } from '../../components/Section';
import type { MapCamera } from '../../device/map';
import { radius, space } from '../../libs/theme';
import { regionAround } from '../../libs/utils/region.utils';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showNotice } from '../../store/notice.thunks';
import { requirePremium } from '../../store/premium/purchase.thunks';
import { selectIsPremium } from '../../store/session/session.slice';

const BLOCKS_METERS = 280;
const DRIVEWAY_METERS = 60;

export const SaleLocation = ({ sale }: { sale: Sale }): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const premium = useAppSelector(selectIsPremium);
  const camera = useRef<MapCamera>(null);
  const [ready, setReady] = useState(false);
  const [askedFromAbove, setAskedFromAbove] = useState(false);
  const [mapHeight, setMapHeight] = useState(0);
  const fromAbove = askedFromAbove && premium;
  const { lat, lng } = sale;
  const region = useMemo(
    () => regionAround({ lat, lng }, fromAbove ? DRIVEWAY_METERS : BLOCKS_METERS),
    [lat, lng, fromAbove],
  );

  // The native map fits a region to its current size, so fit it again after a resize.
  useEffect(() => {
    if (ready) {
      camera.current?.show(region);
    }
  }, [ready, region, mapHeight]);

  useEffect(() => {
    if (askedFromAbove && !premium) {
      dispatch(showNotice(t('layers.dropped')));
    }
  }, [askedFromAbove, premium, dispatch, t]);

  return (
    <Section title={t('finding.detail.where')} gap={space.md}>
      {sale.approximate && (
        <Banner
          icon="radar"
          text={t('finding.detail.approximate')}
          action={
            premium
              ? undefined
              : {
                  label: t('finding.detail.seeExact'),
                  onPress: () => dispatch(requirePremium('exactLocation')),
                }
          }
        />
      )}
      <View onLayout={event => setMapHeight(event.nativeEvent.layout.height)}>
        <MapCanvas
          ref={camera}
          still
          fromAbove={fromAbove}
          label={t('finding.detail.mapLabel')}
          initialRegion={region}
          onReady={() => setReady(true)}
          style={[styles.map, fromAbove && styles.tall]}
        >
          <SaleMarker sale={sale} />
        </MapCanvas>
      </View>
      {fromAbove && (
        <AppText variant="detail" tone="muted">
          {t('layers.fromAboveHint')}
        </AppText>
      )}
      <PillButton
        kind="outline"
        size="compact"
        icon={fromAbove ? 'map-outline' : 'satellite-variant'}
        label={t(fromAbove ? 'layers.backToStreets' : 'layers.fromAbove')}
        locked={!premium}
        onPress={async () =>
          setAskedFromAbove(!fromAbove && (await dispatch(requirePremium('fromAbove'))))
        }
      />
    </Section>
  );
};

const styles = StyleSheet.create({
  map: { height: 180, borderRadius: radius.card },
  tall: { height: 280 },
});
