import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { maxWidths, shadows, spacing } from '../theme';
import { Banner } from './Banner';
import { EnterTransition } from './EnterTransition';

const CONFIRMATION_DURATION_MS = 3000;
/** An error or an action needs time to read and to reach. */
const LONG_DURATION_MS = 6000;
/** Clears a pinned action bar. */
const BOTTOM_OFFSET = 96;

export interface ToastMessage {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

/** Shows `toast` in place of the current one. Null hides it. */
type ShowToast = (toast: ToastMessage | null) => void;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast requires a ToastProvider');
});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : CONFIRMATION_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.layer, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <EnterTransition key={toast.message} style={styles.toast}>
            <Banner
              icon={toast.isError ? 'alert-circle' : 'checkmark-circle'}
              tone={toast.isError ? 'error' : 'toast'}
              message={toast.message}
              action={toast.action && { label: toast.action.label, onPress: runAction }}
              style={styles.banner}
            />
          </EnterTransition>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { width: '100%', maxWidth: maxWidths.dialog },
  banner: { boxShadow: shadows.raised },
});
