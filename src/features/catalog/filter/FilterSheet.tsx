import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, maxWidths, radii, spacing } from '../../../theme';
import { FilterForm, type FilterFormProps } from './FilterForm';

const SNAP_POINTS = ['100%'];
/** A tall window leaves the top of the grid in view. */
const MAX_HEIGHT = 1000;

/** The library's own background and handle are focusable by screen readers but do nothing. */
function SheetBackground(): ReactElement {
  return <View style={styles.background} />;
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

/**
 * The modal confines screen readers and the Android back button to the sheet. The sheet fills a
 * container that ends at the keyboard, so Apply stays above it.
 */
export function FilterSheet({
  isOpen,
  ...formProps
}: FilterFormProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={t('catalog.filter.title')}
      visible={isOpen}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={formProps.onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={formProps.onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.layer, { paddingTop: insets.top + spacing.xxl }]}
        >
          <View style={styles.container}>
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              snapPoints={SNAP_POINTS}
              enableDynamicSizing={false}
              enablePanDownToClose
              enableContentPanningGesture={false}
              enableOverDrag={false}
              backgroundComponent={SheetBackground}
              handleComponent={SheetHandle}
              onClose={formProps.onClose}
            >
              <FilterForm {...formProps} />
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colours.backdrop },
  layer: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  container: { flex: 1, width: '100%', maxWidth: maxWidths.sheet, maxHeight: MAX_HEIGHT },
  background: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colours.screen,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colours.buttonBorder,
  },
});
