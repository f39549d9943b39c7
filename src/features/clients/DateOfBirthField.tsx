import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import { SelectField } from '../../components/SelectField';
import { formatFullDate, parseCalendarDate, toCalendarDate } from '../../locales/dates';
import { useDeviceServices } from '../../platform/DeviceServices';
import type { ClientDetails } from './client';
import type { ClientFormValues } from './clientFormSchema';

/** The picker opens at this age, which is fewer turns from most clients than today. */
const INITIAL_AGE_YEARS = 40;

interface DateOfBirthFieldProps {
  control: Control<ClientFormValues, unknown, ClientDetails>;
  style?: StyleProp<ViewStyle>;
}

export function DateOfBirthField({ control, style }: DateOfBirthFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useDeviceServices();
  const { field, fieldState } = useController({ control, name: 'dateOfBirth' });
  const [isOpen, setIsOpen] = useState(false);
  const today = new Date();

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(date: string): void {
    setIsOpen(false);
    field.onChange(date);
  }

  return (
    <>
      <SelectField
        label={t('clients.fields.dateOfBirth')}
        value={field.value && formatFullDate(parseCalendarDate(field.value))}
        placeholder={t('clients.form.chooseDate')}
        icon="calendar-outline"
        error={fieldState.error?.message}
        onPress={openPicker}
        clearAction={{ label: t('clients.form.clearDate'), onPress: () => field.onChange(null) }}
        style={style}
      />
      {isOpen && (
        <DatePicker
          title={t('clients.fields.dateOfBirth')}
          initialDate={field.value ?? `${today.getFullYear() - INITIAL_AGE_YEARS}-01-01`}
          maximumDate={toCalendarDate(today)}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
