import { type ReactElement, useCallback, useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useKeyboardReveal } from './useKeyboardReveal';

/** For content that ends in a field or two and their button: it keeps them above the keyboard. */
export function ShortFormScrollView(props: ScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const onLayout = useKeyboardReveal(useCallback(() => scrollView.current?.scrollToEnd(), []));
  return (
    <ScrollView
      {...props}
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={onLayout}
    />
  );
}
