import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../libs/theme';
import { AppText } from './AppText';

interface Props {
  figures: readonly { value: string; caption: string }[];
}

/** Orange figures over their captions, side by side. */
export const Figures = ({ figures }: Props): ReactElement => (
  <View style={styles.row}>
    {figures.map(({ value, caption }) => (
      <View key={caption} accessible style={styles.figure}>
        <AppText variant="headline" tone="accentText" centered maxFontSizeMultiplier={1.3}>
          {value}
        </AppText>
        <AppText variant="caption" tone="muted" centered>
          {caption}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  figure: { flexGrow: 1, flexShrink: 1 },
});
