import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { requirePremium } from '../../store/premium/purchase.thunks';
import type { PremiumFeature } from '../../types/premium.types';
import { PillButton } from '../PillButton';
import { EmptyState } from './EmptyState';

export const LockedState = ({ feature }: { feature: PremiumFeature }): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      icon="lock-outline"
      title={t(`premium.lead.${feature}.title`)}
      hint={t(`premium.lead.${feature}.hint`)}
    >
      <PillButton
        kind="buy"
        label={t('common.seePremium')}
        onPress={() => dispatch(requirePremium(feature))}
      />
    </EmptyState>
  );
};
