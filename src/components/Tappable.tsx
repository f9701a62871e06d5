import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TOUCH_SIZE } from '../libs/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** For screen readers. Without it they read the text inside. */
  label?: string;
  /** Adds to the label that this needs Premium. */
  locked?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: thumb-sized, and dimmed while pressed. */
export const Tappable = ({ label, locked, style, ...pressable }: TappableProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={locked ? t('common.locked', { label }) : label}
      {...pressable}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || pressable.disabled) && styles.dimmed,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  dimmed: { opacity: 0.55 },
});
