import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { limitsFor } from '@saturhaul/domain';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { QueryView } from '../../components/states/QueryView';
import { useRoundedCenter } from '../../libs/hooks/useRoundedCenter';
import { backend } from '../../services/backend.service';
import { useGetNearbyEventsQuery } from '../../services/events.service';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/session/session.slice';
import { NoOrigin } from '../../components/states/NoOrigin';
import { EventList } from './EventList';

export const Events = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const center = useRoundedCenter();
  const { radiusMi } = limitsFor(useAppSelector(selectIsPremium));
  const query = useGetNearbyEventsQuery(center ? { ...center, radiusMi } : skipToken);
  const createEvent = (): void => navigation.navigate('EventForm');

  // A tab stays mounted, so refetch on mount doesn't run when the user returns to it.
  useFocusEffect(
    useCallback(() => {
      dispatch(backend.util.invalidateTags(['Events']));
    }, [dispatch]),
  );

  return (
    <Screen
      title={t('common.tabs.Events')}
      isTab
      actions={<IconButton icon="plus" label={t('events.new')} onPress={createEvent} />}
    >
      {center ? (
        <QueryView query={query}>
          {nearbyEvents => (
            <EventList
              nearbyEvents={nearbyEvents}
              radiusMi={radiusMi}
              onCreateEvent={createEvent}
            />
          )}
        </QueryView>
      ) : (
        <NoOrigin />
      )}
    </Screen>
  );
};
