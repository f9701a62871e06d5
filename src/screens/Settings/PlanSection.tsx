import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PillButton } from '../../components/PillButton';
import { PurchaseOutcomeBanner } from '../../components/PurchaseOutcomeBanner';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useDevice } from '../../device/DeviceContext';
import { useOpenLink } from '../../libs/hooks/useOpenLink';
import { usePlanSummary } from '../../libs/hooks/usePlanSummary';
import { space } from '../../libs/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasUnconfirmedReceipt } from '../../store/premium/payments.slice';
import { requirePremium, restoreFromSettings } from '../../store/premium/purchase.thunks';
import { selectIsPremium, selectUser } from '../../store/session/session.slice';

// Only iOS can buy, so a subscription used on Android is also managed at Apple.
const MANAGE_SUBSCRIPTION_URL = 'https://apps.apple.com/account/subscriptions';

export const PlanSection = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();
  const { billing } = useDevice();
  const { name, detail } = usePlanSummary();
  const premium = useAppSelector(selectIsPremium);
  const hasPaid = useAppSelector(selectHasUnconfirmedReceipt);
  const everSubscribed = useAppSelector(state => Boolean(selectUser(state)?.premiumUntil));
  return (
    <Section title={t('premium.settings.title')}>
      <Row label={name} hint={detail} />
      {!premium && (
        <View style={styles.offer}>
          {hasPaid ? (
            <PurchaseOutcomeBanner outcome="unconfirmed" />
          ) : (
            <PillButton
              kind="buy"
              label={t('premium.settings.get')}
              onPress={() => dispatch(requirePremium('bundle'))}
            />
          )}
        </View>
      )}
      {billing && (
        <Row label={t('premium.restore')} onPress={() => dispatch(restoreFromSettings())} />
      )}
      {(billing || everSubscribed) && (
        <Row
          role="link"
          label={t('premium.settings.manage')}
          end={<Icon name="open-in-new" size={20} tone="muted" />}
          onPress={() => openLink(MANAGE_SUBSCRIPTION_URL)}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({ offer: { marginTop: space.md, marginBottom: space.xs } });
