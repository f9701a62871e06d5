import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatePickerProps } from '../device/device';
import { useDevice } from '../device/DeviceContext';

/** The phone's own picker, open for as long as it is mounted. */
export const DateTimePicker = (
  props: Omit<DatePickerProps, 'confirmLabel' | 'cancelLabel'>,
): ReactElement => {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  return <DatePicker {...props} confirmLabel={t('common.done')} cancelLabel={t('common.cancel')} />;
};
