import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PurchaseOutcome } from '../types/premium.types';
import { Banner, type BannerProps } from './Banner';

const LOOKS: Record<PurchaseOutcome, Pick<BannerProps, 'icon' | 'look'>> = {
  cancelled: { icon: 'close-circle-outline' },
  awaitingApproval: { icon: 'timer-sand' },
  declined: { icon: 'credit-card-off-outline', look: 'error' },
  storeUnavailable: { icon: 'store-alert-outline', look: 'error' },
  nothingToRestore: { icon: 'magnify-close' },
  otherAccount: { icon: 'account-switch-outline', look: 'error' },
  unconfirmed: { icon: 'cloud-sync-outline' },
  rejected: { icon: 'alert-circle-outline', look: 'error' },
  cannotBuy: { icon: 'cellphone-off' },
};

export const PurchaseOutcomeBanner = ({ outcome }: { outcome: PurchaseOutcome }): ReactElement => {
  const { t } = useTranslation();
  const title = t(`premium.outcome.${outcome}.title`);
  return (
    <Banner
      announce
      {...LOOKS[outcome]}
      title={title}
      text={t(`premium.outcome.${outcome}.text`)}
    />
  );
};
