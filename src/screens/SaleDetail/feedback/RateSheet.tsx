import { RATING_VALUES } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { PillButton } from '../../../components/PillButton';
import { Sheet } from '../../../components/Sheet/Sheet';
import { Tappable } from '../../../components/Tappable';
import { useAttempt } from '../../../libs/hooks/useAttempt';
import { space } from '../../../libs/theme';
import { useRateSaleMutation } from '../../../services/feedback.service';
import { useAppDispatch } from '../../../store/hooks';
import { showNotice } from '../../../store/notice.thunks';

interface Props {
  saleId: string;
  /** The user's saved rating, or 0 if there is none. */
  ownStars: number;
  onClose(): void;
}

export const RateSheet = ({ saleId, ownStars, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [rateSale] = useRateSaleMutation();
  const { attempt, busy, problem } = useAttempt();
  const [selectedStars, setSelectedStars] = useState<number>();
  const stars = selectedStars ?? ownStars;
  const captions = t('community.rate.captions', { returnObjects: true });

  const submitRating = async (): Promise<void> => {
    if (await attempt(() => rateSale({ saleId, stars }).unwrap())) {
      onClose();
      dispatch(showNotice(t('community.rate.saved')));
    }
  };

  return (
    <Sheet title={t('community.rate.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('community.rate.prompt')} style={styles.stars}>
        {RATING_VALUES.map(count => (
          <Tappable
            key={count}
            role="radio"
            aria-checked={count === stars}
            label={t('community.rate.stars', { count })}
            onPress={() => setSelectedStars(count)}
            style={styles.star}
          >
            <Icon
              name={count <= stars ? 'star' : 'star-outline'}
              tone={count <= stars ? 'accent' : 'outline'}
              size={44}
            />
          </Tappable>
        ))}
      </View>
      <AppText tone="muted" centered>
        {stars > 0 ? captions[stars - 1] : t('community.rate.prompt')}
      </AppText>
      {problem !== undefined && <Banner look="error" icon="alert-circle-outline" text={problem} />}
      <PillButton
        label={t('community.rate.save')}
        disabled={stars === 0}
        busy={busy}
        onPress={submitRating}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: { padding: space.xs },
});
