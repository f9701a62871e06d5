import { useNavigation } from '@react-navigation/native';
import type { Sale } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/Row';
import { formatDay, formatHours } from '../../libs/utils/format.utils';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/search/filters.slice';

export const SaleFacts = ({ sale: { days, address, eventId } }: { sale: Sale }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const hours = days.map(day =>
    [formatDay(day.date, today), formatHours(day)].join(t('finding.separator')),
  );
  return (
    <View>
      <Row icon="clock-outline" label={hours.join('\n')} />
      <Row icon="map-marker-outline" label={address} />
      {eventId !== null && (
        <Row
          icon="account-group-outline"
          label={t('finding.detail.event')}
          onPress={() => navigation.navigate('EventDetail', { eventId })}
        />
      )}
    </View>
  );
};
