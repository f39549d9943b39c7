import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { parseCalendarDate, toCalendarDate } from '../../locales/dates';
import type { DatePickerComponent, DatePickerProps } from '../system';

/** The iOS picker is an inline view, so the app's own dialog presents it. */
function IosDatePicker({
  title,
  initialDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(() => parseCalendarDate(initialDate));
  return (
    <ConfirmDialog
      icon="calendar-outline"
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={() => onConfirm(toCalendarDate(selectedDate))}
      onCancel={onCancel}
    >
      <DateTimePicker
        mode="date"
        display="spinner"
        value={selectedDate}
        maximumDate={parseCalendarDate(maximumDate)}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.wheels}
      />
    </ConfirmDialog>
  );
}

/** The library's Android component resets its dialog on a render, so this opens it once. */
function AndroidDatePicker({
  initialDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(toCalendarDate(date)));
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(initialDate),
      maximumDate: parseCalendarDate(maximumDate),
      startOnYearSelection: true,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [initialDate, maximumDate]);

  return null;
}

export const DatePicker: DatePickerComponent =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
