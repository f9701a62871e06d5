import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, usePalette } from '../../libs/theme';
import { AppText } from '../AppText';

export const LoadingState = ({ caption }: { caption?: string }): ReactElement => {
  const { t } = useTranslation();
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={usePalette().accent} />
      <AppText tone="muted" centered>
        {caption ?? t('common.loading')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
  },
});
