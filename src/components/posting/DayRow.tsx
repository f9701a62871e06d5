import type { SaleDay } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { radius, space, themedStyles } from '../../libs/theme';
import { formatClockTime, formatDate } from '../../libs/utils/format.utils';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/search/filters.slice';
import { AppText } from '../AppText';
import { DateTimePicker } from '../DateTimePicker';
import { IconButton } from '../IconButton';
import { Tappable } from '../Tappable';

interface Props {
  day: SaleDay;
  index: number;
  hasError: boolean;
  onChange(day: SaleDay): void;
  onRemove?(): void;
}

export const DayRow = ({ day, index, hasError, onChange, onRemove }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const [editedField, setEditedField] = useState<keyof SaleDay>();
  const isEditingDate = editedField === 'date';

  const openPicker = (field: keyof SaleDay): void => {
    Keyboard.dismiss();
    setEditedField(field);
  };

  const renderField = (field: keyof SaleDay, value: string): ReactElement => {
    const name = t(`selling.days.${field}`);
    return (
      <Tappable
        label={t('selling.days.field', { number: index + 1, name, value })}
        onPress={() => openPicker(field)}
        style={[styles.field, hasError && field === 'end' && styles.invalid]}
      >
        <AppText variant="caption" tone="muted">
          {name}
        </AppText>
        <AppText>{value}</AppText>
      </Tappable>
    );
  };

  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        <View style={styles.date}>{renderField('date', formatDate(day.date))}</View>
        <View style={styles.hours}>
          {renderField('start', formatClockTime(day.start))}
          {renderField('end', formatClockTime(day.end))}
        </View>
      </View>
      {onRemove && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('selling.days.remove', { number: index + 1 })}
          onPress={() => onRemove()}
          style={styles.removeButton}
        />
      )}
      {editedField && (
        <DateTimePicker
          mode={isEditingDate ? 'date' : 'time'}
          title={t(`selling.days.${editedField}`)}
          value={isEditingDate && day.date < today ? today : day[editedField]}
          earliestDate={isEditingDate ? today : undefined}
          onPick={value => {
            setEditedField(undefined);
            onChange({ ...day, [editedField]: value });
          }}
          onCancel={() => setEditedField(undefined)}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: space.xs },
  fields: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // Fixed bases align the columns of all rows. On a narrow screen, the hours wrap as a pair.
  date: { flexGrow: 1, flexBasis: 104, flexDirection: 'row' },
  hours: { flexGrow: 2, flexBasis: 176, flexDirection: 'row', gap: 6 },
  field: {
    flex: 1,
    paddingLeft: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
  invalid: { borderColor: colors.error },
  removeButton: { marginRight: -space.md },
}));
