import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Section } from '../../components/Section';
import { LoadingState } from '../../components/states/LoadingState';
import { space } from '../../libs/theme';
import { useHeatmapQuery } from '../../services/hunts.service';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requirePremium } from '../../store/premium/purchase.thunks';
import { selectIsPremium } from '../../store/session/session.slice';
import { VisitedHeatmap } from './VisitedHeatmap';

const HeatmapLoader = (): ReactElement => {
  const { t } = useTranslation();
  const { currentData: heatmap, isError, refetch } = useHeatmapQuery();
  if (heatmap) {
    return heatmap.visits.length > 0 ? (
      <VisitedHeatmap {...heatmap} />
    ) : (
      <AppText tone="muted">{t('hunts.heatmap.empty')}</AppText>
    );
  }
  // A banner instead of `FailureState`, which would push the totals off the screen.
  return isError ? (
    <Banner
      icon="map-marker-off-outline"
      text={t('hunts.heatmap.failed')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  ) : (
    <LoadingState />
  );
};

export const HeatmapSection = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const premium = useAppSelector(selectIsPremium);
  return (
    <Section title={t('hunts.heatmap.title')} gap={space.sm}>
      {premium ? (
        <HeatmapLoader />
      ) : (
        <Banner
          icon="lock-outline"
          text={t('hunts.heatmap.locked')}
          action={{
            label: t('common.seePremium'),
            onPress: () => dispatch(requirePremium('heatmap')),
          }}
        />
      )}
    </Section>
  );
};
