import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PillButton } from '../../components/PillButton';
import { PurchaseOutcomeBanner } from '../../components/PurchaseOutcomeBanner';
import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectHasUnconfirmedReceipt,
  selectIsAwaitingApproval,
} from '../../store/premium/payments.slice';
import { runStoreTask } from '../../store/premium/purchase.thunks';
import { selectSignedIn } from '../../store/session/session.slice';
import { requireSignIn } from '../../store/session/session.thunks';
import type { StorePrice } from './useStorePrice';

export const PurchaseActions = ({ price, askAgain }: StorePrice): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { billing } = useDevice();
  const { task, outcome } = useAppSelector(state => state.purchase);
  const signedIn = useAppSelector(selectSignedIn);
  const hasPaid = useAppSelector(selectHasUnconfirmedReceipt);
  const isAwaitingApproval = useAppSelector(selectIsAwaitingApproval);
  const purchase = (): unknown => dispatch(runStoreTask('purchase'));

  if (!billing) {
    return (
      <>
        <PurchaseOutcomeBanner outcome="cannotBuy" />
        {!signedIn && (
          <PillButton label={t('common.signIn')} onPress={() => dispatch(requireSignIn())} />
        )}
      </>
    );
  }
  if (hasPaid) {
    return (
      <>
        {!task && <PurchaseOutcomeBanner outcome="unconfirmed" />}
        <PillButton
          kind="buy"
          label={t('premium.confirmAgain')}
          busy={task !== null}
          onPress={purchase}
        />
      </>
    );
  }
  const pendingOutcome = isAwaitingApproval ? 'awaitingApproval' : null;
  const shownOutcome = outcome ?? pendingOutcome ?? (price === null ? 'storeUnavailable' : null);
  return (
    <>
      {shownOutcome && <PurchaseOutcomeBanner outcome={shownOutcome} />}
      <View>
        {price === null ? (
          <PillButton label={t('common.retry')} onPress={askAgain} />
        ) : (
          <PillButton
            kind="buy"
            label={t('premium.subscribe')}
            busy={task === 'purchase'}
            disabled={price === undefined || task === 'restore'}
            onPress={purchase}
          />
        )}
        <PillButton
          kind="text"
          size="compact"
          label={t('premium.restore')}
          busy={task === 'restore'}
          disabled={task === 'purchase'}
          onPress={() => dispatch(runStoreTask('restore'))}
        />
      </View>
    </>
  );
};
