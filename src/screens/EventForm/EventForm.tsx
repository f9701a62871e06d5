import { skipToken } from '@reduxjs/toolkit/query';
import type { CommunityEvent } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PostingForm } from '../../components/posting/PostingForm';
import { PostingUnavailable } from '../../components/posting/PostingUnavailable';
import { createDefaultPosting, convertEventToPosting } from '../../libs/utils/posting.utils';
import { useGetEventPageQuery } from '../../services/events.service';
import { selectNow } from '../../store/clock/clock.slice';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session/session.slice';
import type { ScreenProps } from '../../types/navigation.types';

export const EventForm = ({ navigation, route }: ScreenProps<'EventForm'>): ReactElement => {
  const { t } = useTranslation();
  const eventId = route.params?.eventId;
  const now = useAppSelector(selectNow);
  const userId = useAppSelector(selectUserId);
  const query = useGetEventPageQuery(eventId ?? skipToken);
  const event = query.currentData;
  const title = t(eventId ? 'events.edit' : 'events.new');

  return eventId && event?.ownerId !== userId ? (
    <PostingUnavailable title={title} query={query} />
  ) : (
    <PostingForm<CommunityEvent>
      title={title}
      type="event"
      editedId={eventId}
      baseValues={event ? convertEventToPosting(event) : createDefaultPosting(now)}
      getSavedMessage={() => t(eventId ? 'events.saved' : 'events.created')}
      onSaved={({ id }) =>
        eventId ? navigation.goBack() : navigation.replace('EventDetail', { eventId: id })
      }
    />
  );
};
