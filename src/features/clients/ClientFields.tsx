import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { CLIENT_FACE_SHAPES, type ClientDetails } from './client';
import type { ClientFormValues } from './clientFormSchema';
import { DateOfBirthField } from './DateOfBirthField';

interface ClientFieldsProps {
  form: UseFormReturn<ClientFormValues, unknown, ClientDetails>;
  isNewClient: boolean;
}

export function ClientFields({ form, isNewClient }: ClientFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const { field: faceShape } = useController({ control, name: 'faceShape' });

  function getNextKeyProps(nextName: keyof ClientFormValues): TextInputProps {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextName),
    };
  }

  return (
    <View style={styles.fields}>
      <FormTextField
        {...getNextKeyProps('lastName')}
        control={control}
        name="firstName"
        label={t('clients.fields.firstName')}
        autoCapitalize="words"
        autoFocus={isNewClient}
        style={styles.halfWidth}
      />
      <FormTextField
        {...getNextKeyProps('phone')}
        control={control}
        name="lastName"
        label={t('clients.fields.lastName')}
        autoCapitalize="words"
        style={styles.halfWidth}
      />
      <FormTextField
        {...getNextKeyProps('email')}
        control={control}
        name="phone"
        label={t('clients.fields.phone')}
        inputMode="tel"
        style={styles.halfWidth}
      />
      <FormTextField
        {...getNextKeyProps('pdMm')}
        control={control}
        name="email"
        label={t('clients.fields.email')}
        inputMode="email"
        autoCapitalize="none"
        style={styles.halfWidth}
      />
      <FormTextField
        control={control}
        name="pdMm"
        label={t('clients.fields.pd')}
        placeholder={t('clients.form.pdPlaceholder')}
        hint={t('clients.form.pdHint')}
        // A decimal pad has no slash for a monocular pair.
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        style={styles.halfWidth}
      />
      <DateOfBirthField control={control} style={styles.halfWidth} />
      <View role="radiogroup" aria-label={t('clients.fields.faceShape')} style={styles.fullWidth}>
        <Text variant="captionBold">{t('clients.fields.faceShape')}</Text>
        <View style={styles.chips}>
          {CLIENT_FACE_SHAPES.map(shape => (
            <Chip
              key={shape}
              role="radio"
              label={t(`clients.faceShapes.${shape}`)}
              isSelected={faceShape.value === shape}
              onPress={() => faceShape.onChange(faceShape.value === shape ? null : shape)}
            />
          ))}
        </View>
      </View>
      <FormTextField
        control={control}
        name="notes"
        label={t('clients.fields.notes')}
        multiline
        style={styles.fullWidth}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  halfWidth: { flexGrow: 1, flexBasis: 220 },
  fullWidth: { width: '100%', gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
