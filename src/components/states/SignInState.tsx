import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { requireSignIn } from '../../store/session/session.thunks';
import { PillButton } from '../PillButton';
import { EmptyState, type EmptyStateProps } from './EmptyState';

export const SignInState = (state: Omit<EmptyStateProps, 'children'>): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <EmptyState {...state}>
      <PillButton label={t('common.signIn')} onPress={() => dispatch(requireSignIn())} />
    </EmptyState>
  );
};
