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

const DAY_FIELDS = ['date', 'start', 'end'] as const;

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

  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        {DAY_FIELDS.map(field => {
          const name = t(`selling.days.${field}`);
          const value = field === 'date' ? formatDate(day.date) : formatClockTime(day[field]);
          return (
            <Tappable
              key={field}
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
        })}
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
  row: { flexDirection: 'row', alignItems: 'center' },
  fields: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  field: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
  invalid: { borderColor: colors.error },
  removeButton: { marginRight: -space.md },
}));
