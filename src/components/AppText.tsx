import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type TextVariant, type Tone, typography, usePalette } from '../libs/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

export const AppText = ({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...text
}: Props): ReactElement => (
  <Text
    maxFontSizeMultiplier={2}
    {...text}
    style={[typography[variant], { color: usePalette()[tone] }, centered && styles.centered, style]}
  />
);

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
