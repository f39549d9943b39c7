import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import { Dialog, DialogHeading } from './Dialog';
import { FieldError } from './FieldError';
import type { IconName } from './Icon';

interface ConfirmationProps {
  icon: IconName;
  title: string;
  /** The consequence, in words. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Swaps the two buttons. */
  isConfirmFirst?: boolean;
  isBusy?: boolean;
  error?: string;
  onConfirm(): void;
  onCancel(): void;
  /** Fields, between the heading and the buttons. */
  children?: ReactNode;
}

/** The content of a confirmation, for use as one step inside a `Dialog`. */
export function Confirmation({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmFirst = false,
  isBusy = false,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DialogHeading
        icon={icon}
        title={title}
        message={message}
        tone={isDestructive ? 'error' : 'accent'}
      />
      {children}
      <FieldError message={error} />
      <View style={[styles.buttons, isConfirmFirst && styles.swapped]}>
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="outlined"
          isDisabled={isBusy}
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'filled'}
          isBusy={isBusy}
          onPress={onConfirm}
          style={styles.button}
        />
      </View>
    </>
  );
}

/** Open while mounted. */
export function ConfirmDialog(props: ConfirmationProps): ReactElement {
  return (
    <Dialog label={props.title} onDismiss={props.onCancel}>
      <Confirmation {...props} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.md },
  swapped: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  button: { flexGrow: 1, flexBasis: 170 },
});
