import { addDaysTo, MAX_SALE_DAYS } from '@saturhaul/domain';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../libs/theme';
import { PillButton } from '../PillButton';
import { DayRow } from './DayRow';
import { FieldError, FieldGroup } from './FieldGroup';
import { PAST_DATES_ERROR } from './postingSchema';
import { usePostingField } from './usePostingField';

export const DaysField = ({ hint }: { hint?: string }): ReactElement => {
  const { t } = useTranslation();
  const { value: days, onChange, error, containerRef } = usePostingField('days');
  const listErrorKey = error?.message === PAST_DATES_ERROR ? 'pastDates' : 'duplicateDate';

  const addDay = (): void => {
    const lastDay = days.reduce((latest, day) => (day.date > latest.date ? day : latest));
    onChange([...days, { ...lastDay, date: addDaysTo(lastDay.date, 1) }]);
  };

  return (
    <FieldGroup ref={containerRef} label={t('selling.days.label')} hint={hint}>
      {days.map((day, index) => {
        // react-hook-form nests an element's error under its index.
        const hasError = error !== undefined && index in error;
        const removeDay = (): void => onChange(days.filter(other => other !== day));
        return (
          <Fragment key={index}>
            <DayRow
              day={day}
              index={index}
              hasError={hasError}
              onChange={updated => onChange(days.map(other => (other === day ? updated : other)))}
              onRemove={days.length > 1 ? removeDay : undefined}
            />
            {hasError && <FieldError text={t('selling.days.invalidEnd')} />}
          </Fragment>
        );
      })}
      {error?.message !== undefined && <FieldError text={t(`selling.days.${listErrorKey}`)} />}
      {days.length < MAX_SALE_DAYS && (
        <PillButton
          kind="text"
          size="compact"
          icon="plus"
          label={t('selling.days.add')}
          onPress={addDay}
          style={styles.addButton}
        />
      )}
    </FieldGroup>
  );
};

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginLeft: -space.sm, marginVertical: -space.xs },
});
