import { MAX_LENGTH, newWarningSchema } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/PillButton';
import { TextField } from '../../../components/TextField';
import { useAttempt } from '../../../libs/hooks/useAttempt';
import { usePostWarningMutation } from '../../../services/feedback.service';
import { useAppDispatch } from '../../../store/hooks';
import { showNotice } from '../../../store/notice.thunks';

interface Props {
  saleId: string;
  initialText: string;
  onTextChange(text: string): void;
  onPosted(): void;
}

export const WarningForm = ({
  saleId,
  initialText,
  onTextChange,
  onPosted,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [postWarning] = usePostWarningMutation();
  const { attempt, refuse, busy, problem } = useAttempt();
  const [text, setText] = useState(initialText);

  const changeText = (newText: string): void => {
    setText(newText);
    onTextChange(newText);
  };

  const submitWarning = async (): Promise<void> => {
    if (!newWarningSchema.safeParse({ text }).success) {
      refuse(t('community.warn.empty'));
    } else if (await attempt(() => postWarning({ saleId, text }).unwrap())) {
      onPosted();
      dispatch(showNotice(t('community.warn.posted')));
    }
  };

  return (
    <>
      <TextField
        multiline
        label={t('community.warn.label')}
        placeholder={t('community.warn.example')}
        hint={t('community.warn.hint', { max: MAX_LENGTH.warning })}
        error={problem}
        maxLength={MAX_LENGTH.warning}
        value={text}
        onChangeText={changeText}
      />
      <PillButton label={t('community.warn.post')} busy={busy} onPress={submitWarning} />
    </>
  );
};
