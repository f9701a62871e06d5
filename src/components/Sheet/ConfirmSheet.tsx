import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../libs/hooks/useAttempt';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { PillButton } from '../PillButton';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  destructive?: boolean;
  /** The sheet closes when this resolves, and shows the failure when it rejects. */
  onConfirm(): unknown;
  onClose(): void;
}

export const ConfirmSheet = ({
  title,
  text,
  confirmLabel,
  destructive,
  onConfirm,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { attempt, busy, problem } = useAttempt();

  const confirm = async (): Promise<void> => {
    if (await attempt(onConfirm)) {
      onClose();
    }
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText tone="muted">{text}</AppText>
      {problem !== undefined && <Banner look="error" icon="alert-circle-outline" text={problem} />}
      <PillButton
        kind={destructive ? 'danger' : 'main'}
        label={confirmLabel}
        busy={busy}
        onPress={confirm}
      />
      <PillButton kind="outline" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
};
