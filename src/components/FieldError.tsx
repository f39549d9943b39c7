import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useScreenReaderMessage } from './useScreenReaderMessage';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useScreenReaderMessage(message);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} colour="error" />
      <Text role="alert" variant="caption" colour="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flexShrink: 1 },
});
