import { MAX_LENGTH } from '@saturhaul/domain';
import { type ComponentProps, type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { TextField } from '../TextField';
import { usePostingField } from './usePostingField';

interface Props extends ComponentProps<typeof TextField> {
  name: 'title' | 'address' | 'description';
  /** The error message for an empty value. */
  requiredMessage?: string;
}

export const PostingTextField = ({ name, requiredMessage, ...inputProps }: Props): ReactElement => {
  const { t } = useTranslation();
  const { value, onChange, error, containerRef, scrollIntoView } = usePostingField(name);
  const [isFocused, setIsFocused] = useState(false);

  // The keyboard shrinks the scroll view after focus, which can leave this field outside it.
  const handleKeyboardShown = useEffectEvent(scrollIntoView);
  useEffect(() => {
    if (isFocused) {
      const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
      return () => subscription.remove();
    }
  }, [isFocused]);

  const messagesByErrorType: Record<string, string | undefined> = {
    too_small: requiredMessage,
    server: error?.message,
  };
  return (
    <View ref={containerRef} collapsable={false}>
      <TextField
        {...inputProps}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_LENGTH[name]}
        error={error && (messagesByErrorType[error.type] ?? t('selling.form.invalidCharacter'))}
      />
    </View>
  );
};
