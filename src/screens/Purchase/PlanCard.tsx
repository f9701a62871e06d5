import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LayerPicture } from '../../components/map/LayerPicture';
import { radius, space, themedStyles } from '../../libs/theme';
import { BENEFIT_OF_FEATURE, type PremiumFeature } from '../../types/premium.types';
import { Benefits } from './Benefits';
import { PurchaseActions } from './PurchaseActions';
import { useStorePrice } from './useStorePrice';

export const PlanCard = ({ feature }: { feature: PremiumFeature }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const storePrice = useStorePrice();
  const { price } = storePrice;
  return (
    <View style={styles.card}>
      <AppText variant="tag" tone="onMain" centered style={styles.banner}>
        {t('premium.name')}
      </AppText>
      <View style={styles.body}>
        <View style={styles.summary}>
          <View style={styles.terms}>
            <AppText variant="label">{t('premium.plan')}</AppText>
            {price === undefined && <AppText tone="muted">{t('premium.askingPrice')}</AppText>}
            {typeof price === 'string' && (
              <AppText variant="price">
                {price}{' '}
                <AppText variant="label" tone="muted">
                  {t('premium.perYear')}
                </AppText>
              </AppText>
            )}
          </View>
          {BENEFIT_OF_FEATURE[feature] === 'layers' && (
            <View style={styles.picture}>
              <LayerPicture
                base={feature === 'traffic' ? 'day' : 'satellite'}
                traffic={feature === 'traffic'}
              />
            </View>
          )}
        </View>
        <PurchaseActions {...storePrice} />
        <Benefits feature={feature} />
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  card: { overflow: 'hidden', borderWidth: 1, borderRadius: radius.plan, borderColor: colors.main },
  banner: {
    padding: space.sm,
    letterSpacing: 1,
    textTransform: 'uppercase',
    backgroundColor: colors.main,
  },
  body: { gap: space.sm, padding: space.lg, paddingTop: space.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: space.xs },
  terms: { flex: 1 },
  picture: { width: 72, height: 62, overflow: 'hidden', borderRadius: radius.card },
}));
