import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../libs/theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** Between the children. Rows need none. */
  gap?: number;
  children: ReactNode;
}

export const Section = ({ title, gap, children }: Props): ReactElement => (
  <View style={styles.section}>
    <AppText variant="section" role="heading">
      {title}
    </AppText>
    <View style={{ gap }}>{children}</View>
  </View>
);

const styles = StyleSheet.create({ section: { gap: space.sm, marginTop: space.sm } });
