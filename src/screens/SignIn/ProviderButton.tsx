import type { IdentityProvider } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { PillButton } from '../../components/PillButton';
import { useAttempt } from '../../libs/hooks/useAttempt';
import { useAppDispatch } from '../../store/hooks';
import { signInWithProvider } from '../../store/session/session.thunks';

export const ProviderButton = ({ provider }: { provider: IdentityProvider }): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { attempt, busy, problem } = useAttempt();
  const { name } = provider;
  return (
    <>
      <PillButton
        kind="outline"
        label={t('account.signIn.provider', { name })}
        busy={busy}
        onPress={() => attempt(() => dispatch(signInWithProvider(provider)))}
      />
      {problem !== undefined && (
        <Banner
          look="error"
          icon="alert-circle-outline"
          title={t('account.signIn.providerFailed', { name })}
          text={problem}
        />
      )}
    </>
  );
};
