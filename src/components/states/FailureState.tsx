import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toFailure } from '../../services/failure.service';
import { PillButton } from '../PillButton';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry(): void;
}

export const FailureState = ({ error, onRetry }: Props): ReactElement => {
  const { t } = useTranslation();
  const { code, message } = toFailure(error);
  const offline = code === 'offline';
  return (
    <EmptyState
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(offline ? 'common.failure.offlineTitle' : 'common.failure.title')}
      hint={message}
    >
      <PillButton label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
};
