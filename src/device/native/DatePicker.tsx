import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { Button, Modal, Platform, PlatformColor, StyleSheet, Text, View } from 'react-native';
import type { DatePickerProps } from '../device';

type Mode = DatePickerProps['mode'];

/** Any day will do for a clock time, if the clocks don't change on it. */
const PLAIN_DAY = '2025-01-15';

const toDate = (mode: Mode, value: string): Date =>
  new Date(mode === 'date' ? `${value}T12:00:00` : `${PLAIN_DAY}T${value}:00`);

const toValue = (mode: Mode, date: Date): string =>
  lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');

const toMinimum = (earliestDate?: string): Date | undefined =>
  earliestDate ? toDate('date', earliestDate) : undefined;

const AndroidDialog = (props: DatePickerProps): ReactElement => {
  const { mode, value, earliestDate, confirmLabel, cancelLabel } = props;

  // A new callback reopens the dialog at `value`, which would undo what the user has chosen so far.
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });
  const pick = useCallback(
    (_event: unknown, date: Date) => latest.current.onPick(toValue(mode, date)),
    [mode],
  );
  const cancel = useCallback(() => latest.current.onCancel(), []);

  return (
    <DateTimePicker
      mode={mode}
      value={toDate(mode, value)}
      minimumDate={toMinimum(earliestDate)}
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
      onValueChange={pick}
      onDismiss={cancel}
    />
  );
};

/** On iOS the picker is only a view, so it gets a system sheet and two buttons. */
const AppleSheet = ({
  mode,
  title,
  value,
  earliestDate,
  confirmLabel,
  cancelLabel,
  onPick,
  onCancel,
}: DatePickerProps): ReactElement => {
  const [chosen, setChosen] = useState(() => toDate(mode, value));
  return (
    <Modal presentationStyle="formSheet" animationType="slide" onRequestClose={onCancel}>
      <View style={styles.sheet}>
        <View style={styles.bar}>
          <Button title={cancelLabel} onPress={() => onCancel()} />
          <Text accessibilityRole="header" style={styles.title}>
            {title}
          </Text>
          <Button title={confirmLabel} onPress={() => onPick(toValue(mode, chosen))} />
        </View>
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={chosen}
          minimumDate={toMinimum(earliestDate)}
          onValueChange={(_event, date) => setChosen(date)}
        />
      </View>
    </Modal>
  );
};

export const DatePicker = (props: DatePickerProps): ReactElement =>
  Platform.OS === 'ios' ? <AppleSheet {...props} /> : <AndroidDialog {...props} />;

const styles = StyleSheet.create({
  sheet: { flex: 1, alignItems: 'center', backgroundColor: PlatformColor('systemBackground') },
  bar: { flexDirection: 'row', alignItems: 'center', padding: 8 },
  title: { flex: 1, textAlign: 'center', color: PlatformColor('label') },
});
