import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

interface Props {
  ref?: Ref<View>;
  label: string;
  role?: 'group' | 'radiogroup';
  hint?: string;
  children: ReactNode;
}

export const FieldError = ({ text }: { text: string }): ReactElement => (
  <AppText variant="caption" tone="error" role="alert">
    {text}
  </AppText>
);

/** Groups controls under one `label` and `hint`, styled like those of a text field. */
export const FieldGroup = ({ ref, label, role = 'group', hint, children }: Props): ReactElement => (
  <View ref={ref} role={role} aria-label={label} style={styles.group}>
    <AppText variant="detailStrong">{label}</AppText>
    {children}
    {hint !== undefined && (
      <AppText variant="caption" tone="muted">
        {hint}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({ group: { gap: 6 } });
