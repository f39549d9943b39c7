import { type CSSProperties, type ReactElement, useState } from 'react';
import { Button } from '../../../src/components/Button';
import { Dialog, DialogHeading } from '../../../src/components/Dialog';
import type { DatePickerProps } from '../../../src/platform/system';
import { colours, fontFamilies, radii, sizes, spacing } from '../../../src/theme';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { title, initialDate, maximumDate, onConfirm, onCancel } = props;
  const [date, setDate] = useState(initialDate);
  const [isValid, setIsValid] = useState(true);
  return (
    <Dialog label={title} onDismiss={onCancel}>
      <DialogHeading icon="calendar-outline" title={title} />
      <input
        type="date"
        required
        aria-label={title}
        defaultValue={initialDate}
        min="1900-01-01"
        max={maximumDate}
        onChange={({ target }) => {
          setDate(target.value);
          setIsValid(target.validity.valid);
        }}
        style={inputStyle}
      />
      <div style={actionsStyle}>
        <Button
          label="Done"
          variant="filled"
          isDisabled={!isValid}
          onPress={() => onConfirm(date)}
        />
        <Button label="Cancel" variant="outlined" onPress={onCancel} />
      </div>
    </Dialog>
  );
}

const inputStyle: CSSProperties = {
  height: sizes.field,
  paddingInline: spacing.lg,
  border: `1px solid ${colours.fieldBorder}`,
  borderRadius: radii.md,
  color: colours.text,
  fontFamily: fontFamilies.regular,
  fontSize: 17,
};

const actionsStyle: CSSProperties = { display: 'grid', gap: spacing.sm };
