import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { usePostingField } from '../../components/posting/usePostingField';
import { useGetEventPageQuery } from '../../services/events.service';

/** Shows the sale's event, if it has one. Joining happens on the event page. */
export const EventField = (): ReactNode => {
  const { t } = useTranslation();
  const { value: eventId, onChange, error, containerRef } = usePostingField('eventId');
  const event = useGetEventPageQuery(eventId ?? skipToken).currentData;
  return (
    eventId !== null && (
      <View ref={containerRef} collapsable={false}>
        <Banner
          icon="account-group-outline"
          look={error ? 'error' : 'note'}
          title={event?.name}
          text={error?.message ?? t('selling.form.inEvent')}
          action={{ label: t('events.leave.confirm'), onPress: () => onChange(null) }}
        />
      </View>
    )
  );
};
