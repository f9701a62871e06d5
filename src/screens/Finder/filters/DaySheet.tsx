import { addDaysTo, isFreeSearchDate } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { DateTimePicker } from '../../../components/DateTimePicker';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet/Sheet';
import { formatDay } from '../../../libs/utils/format.utils';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { requirePremium } from '../../../store/premium/purchase.thunks';
import { selectBrowsedDate, selectToday } from '../../../store/search/filters.slice';
import { searchOn } from '../../../store/search/filters.thunks';
import { selectIsPremium } from '../../../store/session/session.slice';
import { useFilterChoice } from './useFilterChoice';

const DAYS_LISTED = 7;

export const DaySheet = ({ onClose }: { onClose(): void }): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const choose = useFilterChoice(onClose);
  const today = useAppSelector(selectToday);
  const browsedDate = useAppSelector(selectBrowsedDate);
  const premium = useAppSelector(selectIsPremium);
  const [picking, setPicking] = useState(false);
  const dates = Array.from({ length: DAYS_LISTED }, (_, ahead) => addDaysTo(today, ahead));

  return (
    <>
      <Sheet title={t('finding.filters.day')} onClose={onClose}>
        <View>
          {dates.map(date => (
            <ChoiceRow
              key={date}
              label={formatDay(date, today)}
              selected={date === browsedDate}
              locked={!premium && !isFreeSearchDate(date, today)}
              onPress={() => choose(searchOn(date))}
            />
          ))}
          <Row
            label={t('finding.filters.otherDate')}
            locked={!premium}
            onPress={async () => setPicking(await dispatch(requirePremium('date')))}
          />
        </View>
      </Sheet>
      {picking && (
        <DateTimePicker
          mode="date"
          title={t('finding.filters.day')}
          value={browsedDate}
          earliestDate={today}
          onCancel={() => setPicking(false)}
          onPick={date => {
            setPicking(false);
            void choose(searchOn(date));
          }}
        />
      )}
    </>
  );
};
