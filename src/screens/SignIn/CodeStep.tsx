import { SIGN_IN_CODE_LENGTH, signInCodeSchema } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../components/IconDisc';
import { PillButton } from '../../components/PillButton';
import { TextField } from '../../components/TextField';
import { useAttempt } from '../../libs/hooks/useAttempt';
import { useAppDispatch } from '../../store/hooks';
import { openSession } from '../../store/session/session.thunks';
import { StepHeading } from './StepHeading';

interface Props {
  email: string;
  onStartOver(): void;
}

export const CodeStep = ({ email, onStartOver }: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const { attempt, refuse, busy, problem } = useAttempt();

  const submit = (): unknown => {
    const code = signInCodeSchema.safeParse(text).data;
    return code
      ? attempt(() => dispatch(openSession({ email, code })))
      : refuse(t('account.signIn.codeInvalid', { length: SIGN_IN_CODE_LENGTH }));
  };

  return (
    <>
      <StepHeading
        picture={<IconDisc icon="email-fast-outline" size={64} />}
        title={t('account.signIn.checkMail')}
        hint={t('account.signIn.sentTo', { email })}
      />
      <TextField
        label={t('account.signIn.code')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        error={problem}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PillButton label={t('account.signIn.submitCode')} busy={busy} onPress={submit} />
      <PillButton
        kind="text"
        size="compact"
        label={t('account.signIn.startOver')}
        onPress={onStartOver}
      />
    </>
  );
};
