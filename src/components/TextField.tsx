import { type ReactElement, useContext } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import { radius, space, themedStyles, typography, usePalette } from '../libs/theme';
import { AppText } from './AppText';
import { InSheetContext } from './Sheet/sheetContexts';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
}

export const TextField = ({ label, hint, error, ...input }: Props): ReactElement => {
  const styles = useStyles();
  const palette = usePalette();
  const { SheetTextInput } = useDevice();
  const Input = useContext(InSheetContext) ? SheetTextInput : TextInput;
  useAnnouncement(error);
  const remark = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="detailStrong" aria-hidden>
        {label}
      </AppText>
      <Input
        aria-label={label}
        placeholderTextColor={palette.muted}
        {...input}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          error !== undefined && styles.refused,
        ]}
      />
      {remark !== undefined && (
        <AppText
          variant="caption"
          tone={error ? 'error' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {remark}
        </AppText>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  field: { gap: 6 },
  input: {
    ...typography.label,
    minHeight: 48,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    color: colors.text,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  refused: { borderColor: colors.error },
}));
