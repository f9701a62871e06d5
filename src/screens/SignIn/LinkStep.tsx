import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/PillButton';
import { EmptyState } from '../../components/states/EmptyState';
import { LoadingState } from '../../components/states/LoadingState';
import { toFailure } from '../../services/failure.service';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSignedIn, selectUser } from '../../store/session/session.slice';
import { openSession } from '../../store/session/session.thunks';

interface Props {
  token: string;
  onRefused(problem: string): void;
}

export const LinkStep = ({ token, onRefused }: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  // Someone else's link must not move a signed-in user to another account unasked.
  const [agreed, setAgreed] = useState(!useAppSelector(selectSignedIn));
  const reportRefusal = useEffectEvent((error: unknown) => onRefused(toFailure(error).message));

  useEffect(() => {
    if (agreed) {
      dispatch(openSession({ token })).catch(error => reportRefusal(error));
    }
  }, [agreed, dispatch, token]);

  return agreed ? (
    <LoadingState caption={t('account.signIn.opening')} />
  ) : (
    <EmptyState
      icon="account-switch-outline"
      title={t('account.signIn.switchTitle')}
      hint={t('account.signIn.switchHint', { email: user?.email })}
    >
      <PillButton label={t('account.signIn.switch')} onPress={() => setAgreed(true)} />
    </EmptyState>
  );
};
