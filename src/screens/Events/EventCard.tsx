import { useNavigation } from '@react-navigation/native';
import { type CommunityEvent, metersBetween } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Photo } from '../../components/Photo';
import { Tappable } from '../../components/Tappable';
import { radius, space, themedStyles } from '../../libs/theme';
import { formatMiles } from '../../libs/utils/format.utils';
import { formatSchedule } from '../../libs/utils/listing.utils';
import { useAppSelector } from '../../store/hooks';
import { selectSearchCenter } from '../../store/search/filters.slice';

export const EventCard = ({ event }: { event: CommunityEvent }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const distance = useAppSelector(state => {
    const center = selectSearchCenter(state);
    return center && formatMiles(metersBetween(center, event));
  });
  const summaryParts = [t('events.saleCount', { count: event.saleCount }), distance];
  return (
    <Tappable
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={styles.card}
    >
      <View>
        <Photo
          url={event.coverUrl ?? undefined}
          icon="home-group"
          style={event.coverUrl ? styles.photo : styles.noPhoto}
        />
        <AppText variant="tag" tone="onAccent" maxFontSizeMultiplier={1.3} style={styles.tag}>
          {event.status === 'ended' ? t('events.ended') : formatSchedule(event.days)}
        </AppText>
      </View>
      <View style={styles.details}>
        <AppText variant="title" numberOfLines={2}>
          {event.name}
        </AppText>
        <AppText variant="detail" tone="muted" numberOfLines={1}>
          {event.address}
        </AppText>
        <AppText variant="detailStrong" tone="accentText">
          {summaryParts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    overflow: 'hidden',
    marginBottom: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  photo: { height: 170 },
  noPhoto: { height: 120 },
  tag: {
    position: 'absolute',
    left: space.md,
    bottom: space.md,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.accent,
  },
  details: { gap: 2, padding: space.md },
}));
