import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LegalLinks } from '../../components/LegalLinks';
import { Sheet } from '../../components/Sheet/Sheet';
import { space } from '../../libs/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { offerClosed } from '../../store/premium/purchase.slice';
import { PlanCard } from './PlanCard';

/** The one sheet behind every lock, led by what was tapped. */
export const PurchaseSheet = (): ReactNode => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const feature = useAppSelector(state => state.purchase.feature);
  return (
    feature && (
      <Sheet
        headline
        title={t(`premium.lead.${feature}.title`)}
        onClose={() => dispatch(offerClosed())}
      >
        <AppText tone="muted" centered style={styles.hint}>
          {t(`premium.lead.${feature}.hint`)}
        </AppText>
        <PlanCard feature={feature} />
        <View>
          <AppText variant="caption" tone="muted" centered>
            {t('premium.renewal')}
          </AppText>
          <LegalLinks />
        </View>
      </Sheet>
    )
  );
};

const styles = StyleSheet.create({ hint: { marginTop: -space.sm } });
