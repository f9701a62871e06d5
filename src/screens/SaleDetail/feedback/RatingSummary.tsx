import { RATING_VALUES, type Sale } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { space } from '../../../libs/theme';

interface Props {
  ratings: Pick<Sale, 'ratingSum' | 'ratingCount'>;
}

const getStarIcon = (ratingValue: number, average: number): IconName => {
  const roundedToHalf = Math.round(average * 2) / 2;
  if (roundedToHalf >= ratingValue) {
    return 'star';
  }
  return roundedToHalf === ratingValue - 0.5 ? 'star-half-full' : 'star-outline';
};

export const RatingSummary = ({ ratings: { ratingSum, ratingCount } }: Props): ReactElement => {
  const { t } = useTranslation();
  if (ratingCount === 0) {
    return <AppText tone="muted">{t('community.feedback.unrated')}</AppText>;
  }
  const average = ratingSum / ratingCount;
  return (
    <View style={styles.row}>
      <View
        accessible
        role="img"
        aria-label={t('community.feedback.average', { average: average.toFixed(1) })}
        style={styles.row}
      >
        <AppText variant="headline">{average.toFixed(1)}</AppText>
        <View style={styles.stars}>
          {RATING_VALUES.map(ratingValue => (
            <Icon
              key={ratingValue}
              name={getStarIcon(ratingValue, average)}
              size={22}
              tone="accent"
            />
          ))}
        </View>
      </View>
      <AppText tone="muted">{t('community.feedback.count', { count: ratingCount })}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  stars: { flexDirection: 'row' },
});
