import type { CommunityEvent } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { space } from '../../libs/theme';
import { formatSchedule } from '../../libs/utils/listing.utils';

export const EventSummary = ({ event }: { event: CommunityEvent }): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <View>
        <AppText variant="headline" role="heading">
          {event.name}
        </AppText>
        <AppText tone="muted">{event.address}</AppText>
      </View>
      <View>
        {event.days.map(day => (
          <AppText key={day.date} variant="bodyStrong" tone="accentText">
            {formatSchedule([day])}
          </AppText>
        ))}
      </View>
      {event.status === 'ended' && (
        <Banner icon="calendar-check-outline" text={t('events.hasEnded')} />
      )}
      {event.description !== '' && <AppText selectable>{event.description}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: space.sm, padding: space.lg, paddingBottom: space.sm },
});
