import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../libs/theme';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** The pills that say what to do next. */
  children?: ReactNode;
}

export const EmptyState = ({ icon, title, hint, children }: EmptyStateProps): ReactElement => (
  <View style={styles.state}>
    <IconDisc icon={icon} size={88} />
    <AppText variant="section" role="heading" centered style={styles.spaced}>
      {title}
    </AppText>
    {hint !== undefined && (
      <AppText tone="muted" centered>
        {hint}
      </AppText>
    )}
    <View style={[styles.spaced, styles.actions]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  spaced: { marginTop: space.sm },
  actions: { minWidth: 180, maxWidth: '100%', gap: space.sm },
});
