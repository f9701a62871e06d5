import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenLink } from '../libs/hooks/useOpenLink';
import { space } from '../libs/theme';
import { PillButton } from './PillButton';

export const LegalLinks = (): ReactElement => {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <View style={styles.links}>
      {(['terms', 'privacy'] as const).map(page => (
        <PillButton
          key={page}
          kind="text"
          size="compact"
          label={t(`premium.${page}`)}
          onPress={() => openLink(`/${page}`)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center', gap: space.lg },
});
