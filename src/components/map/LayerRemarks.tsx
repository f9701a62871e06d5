import { hasPremiumLayer, type MapLayers } from '@saturhaul/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FLOATING_SHADOW, mapColors, radius, space, themedStyles } from '../../libs/theme';
import { useAppSelector } from '../../store/hooks';
import { selectOnline } from '../../store/phone/phone.slice';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** The traffic legend or, offline, why the premium layers stay blank. */
export const LayerRemarks = ({ layers }: { layers: MapLayers }): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useAppSelector(selectOnline);

  if (!online && hasPremiumLayer(layers)) {
    return (
      <View role="status" style={styles.plate}>
        <Icon name="cloud-off-outline" size={16} tone="accentText" />
        <AppText variant="caption" style={styles.text}>
          {t('layers.offline')}
        </AppText>
      </View>
    );
  }
  return (
    layers.traffic && (
      <View accessible role="img" aria-label={t('layers.legend.label')} style={styles.plate}>
        <AppText variant="caption">{t('layers.legend.fast')}</AppText>
        <View style={styles.scale}>
          {mapColors.traffic.map(backgroundColor => (
            <View key={backgroundColor} style={[styles.speed, { backgroundColor }]} />
          ))}
        </View>
        <AppText variant="caption">{t('layers.legend.slow')}</AppText>
      </View>
    )
  );
};

const useStyles = themedStyles(colors => ({
  plate: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.page,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flexShrink: 1 },
  scale: {
    flexDirection: 'row',
    gap: 1,
    padding: 1,
    borderRadius: space.xs,
    backgroundColor: mapColors.lightRing,
  },
  speed: { width: 14, height: 6, borderRadius: 2 },
}));
