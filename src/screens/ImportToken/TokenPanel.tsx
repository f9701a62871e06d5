import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { PillButton } from '../../components/PillButton';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useAttempt } from '../../libs/hooks/useAttempt';
import { useShareLink } from '../../libs/hooks/useShareLink';
import { radius, space, themedStyles } from '../../libs/theme';
import { formatFullDate } from '../../libs/utils/format.utils';
import {
  useCreateImportTokenMutation,
  useRevokeImportTokenMutation,
} from '../../services/selling.service';

export const IMPORT_PATH = '/import';

/** `createdAt` is null while the account has no token. */
export const TokenPanel = ({ createdAt }: { createdAt: string | null }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const shareLink = useShareLink();
  const [createToken] = useCreateImportTokenMutation();
  const [revokeToken] = useRevokeImportTokenMutation();
  const { attempt, busy, problem } = useAttempt();
  const [token, setToken] = useState<string>();
  const [pendingAction, setPendingAction] = useState<'replace' | 'revoke'>();

  const handleCreate = async (): Promise<void> => setToken((await createToken().unwrap()).token);
  const handleRevoke = async (): Promise<void> => {
    await revokeToken().unwrap();
    setToken(undefined);
  };

  if (!token && !createdAt) {
    return (
      <>
        {problem !== undefined && (
          <Banner look="error" icon="alert-circle-outline" text={problem} />
        )}
        <PillButton
          label={t('selling.import.create')}
          busy={busy}
          onPress={() => attempt(handleCreate)}
        />
      </>
    );
  }
  return (
    <>
      {token ? (
        <>
          <AppText variant="title" selectable centered style={styles.token}>
            {token}
          </AppText>
          <Banner icon="eye-outline" text={t('selling.import.shownOnce')} />
          <PillButton
            icon="share-variant-outline"
            label={t('selling.import.send')}
            onPress={() => shareLink(token, IMPORT_PATH)}
          />
        </>
      ) : (
        <>
          <Banner
            icon="key-outline"
            text={t('selling.import.active', { date: createdAt && formatFullDate(createdAt) })}
          />
          <PillButton
            kind="outline"
            label={t('selling.import.replace.label')}
            onPress={() => setPendingAction('replace')}
          />
        </>
      )}
      <PillButton
        kind="danger"
        label={t('selling.import.revoke.label')}
        onPress={() => setPendingAction('revoke')}
      />
      {pendingAction && (
        <ConfirmSheet
          destructive={pendingAction === 'revoke'}
          title={t(`selling.import.${pendingAction}.title`)}
          text={t('selling.import.stopsWorking')}
          confirmLabel={t(`selling.import.${pendingAction}.confirm`)}
          onConfirm={pendingAction === 'revoke' ? handleRevoke : handleCreate}
          onClose={() => setPendingAction(undefined)}
        />
      )}
    </>
  );
};

const useStyles = themedStyles(colors => ({
  token: {
    overflow: 'hidden',
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
