import type { CommunityEvent } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { PillButton } from '../../components/PillButton';
import { EmptyState } from '../../components/states/EmptyState';
import { space } from '../../libs/theme';
import { useGetOwnEventsQuery } from '../../services/events.service';
import { useAppSelector } from '../../store/hooks';
import { selectSignedIn } from '../../store/session/session.slice';
import { EventCard } from './EventCard';

interface Props {
  nearbyEvents: CommunityEvent[];
  radiusMi: number;
  onCreateEvent(): void;
}

export const EventList = ({ nearbyEvents, radiusMi, onCreateEvent }: Props): ReactElement => {
  const { t } = useTranslation();
  const signedIn = useAppSelector(selectSignedIn);
  const { currentData: ownEvents = [] } = useGetOwnEventsQuery(undefined, { skip: !signedIn });
  const sections = [
    { title: t('events.yours'), data: ownEvents.filter(({ status }) => status === 'live') },
    {
      title: t('events.nearby', { radiusMi }),
      data: nearbyEvents.filter(event => !ownEvents.some(({ id }) => id === event.id)),
    },
    { title: t('events.yoursEnded'), data: ownEvents.filter(({ status }) => status === 'ended') },
  ];

  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      renderSectionHeader={({ section }) => (
        <AppText variant="section" role="heading" style={styles.heading}>
          {section.title}
        </AppText>
      )}
      renderItem={({ item }) => <EventCard event={item} />}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <EmptyState
          icon="home-group"
          title={t('events.empty')}
          hint={t('events.emptyHint', { radiusMi })}
        >
          <PillButton label={t('events.organize')} onPress={onCreateEvent} />
        </EmptyState>
      }
    />
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.xs },
  heading: { marginVertical: space.md },
});
