import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { useShareLink } from '../../libs/hooks/useShareLink';
import { space } from '../../libs/theme';
import { useGetEventPageQuery } from '../../services/events.service';
import { toFailure } from '../../services/failure.service';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session/session.slice';
import { requireSignIn } from '../../store/session/session.thunks';
import type { ScreenProps } from '../../types/navigation.types';
import { EventContent } from './EventContent';
import { JoinSheet } from './JoinSheet';
import { OrganizerButtons } from './OrganizerButtons';

export const EventDetail = ({ navigation, route }: ScreenProps<'EventDetail'>): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const shareLink = useShareLink();
  const { eventId } = route.params;
  const userId = useAppSelector(selectUserId);
  const query = useGetEventPageQuery(eventId);
  const event = query.currentData;
  const [isJoinSheetOpen, setIsJoinSheetOpen] = useState(false);

  if (query.error && toFailure(query.error).status === 404) {
    return (
      <Screen title={t('events.title')} scrolls>
        <EmptyState
          icon="calendar-remove-outline"
          title={t('events.gone')}
          hint={t('events.goneHint')}
        >
          <PillButton
            label={t('events.seeNearby')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Events' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const footer = event && (
    <View style={styles.buttons}>
      {event.status === 'live' && (
        <PillButton
          kind="outline"
          label={t('events.join.title')}
          onPress={async () => setIsJoinSheetOpen(await dispatch(requireSignIn()))}
          style={styles.button}
        />
      )}
      <PillButton
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => shareLink(t('common.shareSale', { title: event.name }), `/e/${eventId}`)}
        style={styles.button}
      />
    </View>
  );

  return (
    <Screen
      title={t('events.title')}
      actions={event?.ownerId === userId && <OrganizerButtons eventId={eventId} />}
      footer={footer}
    >
      <QueryView query={query}>{page => <EventContent event={page} />}</QueryView>
      {isJoinSheetOpen && (
        <JoinSheet
          eventId={eventId}
          onCreateSale={() => {
            setIsJoinSheetOpen(false);
            navigation.navigate('SaleForm', { source: 'listing', eventId });
          }}
          onClose={() => setIsJoinSheetOpen(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
