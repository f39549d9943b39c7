import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';

export function PasswordField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      label={t('auth.password')}
      secureTextEntry={!isVisible}
      // iOS offers saved passwords to every secure field except a one-time-code field, and a
      // shopper may be holding the tablet.
      textContentType="oneTimeCode"
      autoCapitalize="none"
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          variant="plain"
          colour="secondaryText"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
