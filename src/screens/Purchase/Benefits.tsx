import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { space } from '../../libs/theme';
import { BENEFIT_OF_FEATURE, type PremiumFeature } from '../../types/premium.types';

/** The whole bundle, with the line that was asked for on top. */
export const Benefits = ({ feature }: { feature: PremiumFeature }): ReactElement => {
  const { t } = useTranslation();
  const asked = BENEFIT_OF_FEATURE[feature];
  const benefits = [...new Set([asked, ...Object.values(BENEFIT_OF_FEATURE)])].filter(
    benefit => benefit !== null,
  );
  return (
    <View role="list" aria-label={t('premium.included')} style={styles.list}>
      {benefits.map(benefit => (
        <View key={benefit} role="listitem" style={styles.benefit}>
          <Icon
            name={benefit === asked ? 'check-circle' : 'check-circle-outline'}
            size={20}
            tone="accent"
          />
          <AppText variant={benefit === asked ? 'bodyStrong' : 'body'} style={styles.text}>
            {t(`premium.benefits.${benefit}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: 6, marginTop: space.xs },
  benefit: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
