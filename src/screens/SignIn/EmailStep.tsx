import { emailSchema } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LegalLinks } from '../../components/LegalLinks';
import { Logo } from '../../components/Logo';
import { PillButton } from '../../components/PillButton';
import { TextField } from '../../components/TextField';
import { useAttempt } from '../../libs/hooks/useAttempt';
import { useSendSignInLinkMutation, useServiceInfoQuery } from '../../services/account.service';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/session.slice';
import { ProviderButton } from './ProviderButton';
import { StepHeading } from './StepHeading';

interface Props {
  typedEmail: string | undefined;
  onSent(email: string): void;
}

export const EmailStep = ({ typedEmail, onSent }: Props): ReactElement => {
  const { t } = useTranslation();
  const lapsedUser = useAppSelector(selectUser);
  const provider = useServiceInfoQuery().data?.provider;
  const [sendLink] = useSendSignInLinkMutation();
  const [text, setText] = useState(typedEmail ?? lapsedUser?.email ?? '');
  const { attempt, refuse, busy, problem } = useAttempt();

  const send = async (): Promise<void> => {
    const email = emailSchema.safeParse(text).data;
    if (!email) {
      refuse(t('account.signIn.emailInvalid'));
    } else if (await attempt(() => sendLink(email).unwrap())) {
      onSent(email);
    }
  };

  return (
    <>
      <StepHeading
        picture={<Logo size={64} />}
        title={t('account.signIn.headline')}
        hint={t(lapsedUser ? 'account.signIn.lapsed' : 'account.signIn.why')}
      />
      <TextField
        label={t('account.signIn.email')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={send}
        error={problem}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <PillButton label={t('account.signIn.send')} busy={busy} onPress={send} />
      {provider && <ProviderButton provider={provider} />}
      <View>
        <AppText variant="caption" tone="muted" centered>
          {t('account.signIn.agreement')}
        </AppText>
        <LegalLinks />
      </View>
    </>
  );
};
