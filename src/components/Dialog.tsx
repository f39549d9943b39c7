import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, maxWidths, radii, spacing, type ToneName } from '../theme';
import { useWindowLayout } from '../theme/useWindowLayout';
import { EnterTransition } from './EnterTransition';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ShortFormScrollView } from './ShortFormScrollView';
import { Text } from './Text';

interface DialogProps {
  /** The accessible name. */
  label: string;
  /** Called by the Android back button. */
  onDismiss(): void;
  children: ReactNode;
}

/**
 * Open while mounted. iOS cannot present one modal while another closes, so a flow of several
 * steps keeps one `Dialog` mounted and changes its children.
 */
export function Dialog({ label, onDismiss, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isCompact } = useWindowLayout();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ShortFormScrollView
          contentContainerStyle={[
            styles.scrollContent,
            { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <EnterTransition style={[styles.dialog, isCompact && styles.compactDialog]}>
            {children}
          </EnterTransition>
        </ShortFormScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface DialogHeadingProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: ToneName;
}

export function DialogHeading({ icon, title, message, tone }: DialogHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <IconCircle icon={icon} size={64} tone={tone} />
      <View style={styles.headingTexts}>
        <Text role="heading" variant="heading" isCentred>
          {title}
        </Text>
        {message && (
          <Text colour="secondaryText" isCentred>
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colours.backdrop },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: maxWidths.dialog,
    gap: spacing.xl,
    padding: spacing.xxl,
    borderRadius: radii.xl,
    backgroundColor: colours.screen,
  },
  compactDialog: { padding: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.lg },
  headingTexts: { alignSelf: 'stretch', gap: spacing.xs },
});
