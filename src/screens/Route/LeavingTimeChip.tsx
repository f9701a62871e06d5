import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { DateTimePicker } from '../../components/DateTimePicker';
import { IconButton } from '../../components/IconButton';
import { formatClockTime } from '../../libs/utils/format.utils';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLeavingTime, setLeavingTime } from '../../store/plan';
import type { RouteEstimate } from './useRouteEstimate';

interface Props {
  date: string;
  estimate: RouteEstimate;
}

export const LeavingTimeChip = ({ date, estimate }: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosenTime = useAppSelector(state => selectLeavingTime(state, date));
  // Captured when the picker opens, so that a clock tick doesn't reset the picker's value.
  const [pickerValue, setPickerValue] = useState<string | null>(null);
  const label = estimate.isLeavingNow
    ? t('route.leaving.now')
    : t('route.leaving.at', { time: formatClockTime(estimate.leavingTime) });

  return (
    <View style={styles.row}>
      <Chip
        icon="clock-outline"
        label={label}
        spokenLabel={t('route.leaving.spoken', { label })}
        onPress={() => setPickerValue(estimate.leavingTime)}
      />
      {chosenTime !== undefined && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('route.leaving.reset')}
          onPress={() => dispatch(setLeavingTime(date))}
        />
      )}
      {pickerValue !== null && (
        <DateTimePicker
          mode="time"
          title={t('route.leaving.title')}
          value={pickerValue}
          onPick={time => {
            setPickerValue(null);
            dispatch(setLeavingTime(date, time));
          }}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
