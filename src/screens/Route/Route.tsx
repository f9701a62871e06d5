import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { TextTabs } from '../../components/TextTabs';
import { usePositionWatch } from '../../libs/hooks/usePositionWatch';
import { formatDay } from '../../libs/utils/format.utils';
import { useAppSelector } from '../../store/hooks';
import { selectRouteDates } from '../../store/plan';
import { selectBrowsedDate, selectToday } from '../../store/search/filters.slice';
import type { TabProps } from '../../types/navigation.types';
import { DayRoute } from './DayRoute';

export const Route = ({ navigation, route }: TabProps<'Route'>): ReactElement => {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const browsedDate = useAppSelector(selectBrowsedDate);
  const dates = useAppSelector(selectRouteDates).filter(date => date >= today);
  const selectedDate =
    dates.find(date => date === route.params?.date) ??
    dates.find(date => date === browsedDate) ??
    dates[0] ??
    today;
  usePositionWatch();

  return (
    <Screen isTab title={t('route.title')}>
      {dates.some(date => date !== today) && (
        <TextTabs
          tabs={dates.map(date => ({ key: date, label: formatDay(date, today) }))}
          selected={selectedDate}
          onSelect={date => navigation.setParams({ date })}
        />
      )}
      <DayRoute date={selectedDate} />
    </Screen>
  );
};
