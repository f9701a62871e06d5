import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { space } from '../../libs/theme';

interface Props {
  picture: ReactNode;
  title: string;
  hint: string;
}

export const StepHeading = ({ picture, title, hint }: Props): ReactElement => (
  <View style={styles.heading}>
    <View style={styles.picture}>{picture}</View>
    <AppText variant="headline" role="heading" centered>
      {title}
    </AppText>
    <AppText tone="muted" centered>
      {hint}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  heading: { gap: space.sm, marginBottom: space.sm },
  picture: { alignItems: 'center', marginVertical: space.sm },
});
