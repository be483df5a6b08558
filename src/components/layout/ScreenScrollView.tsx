import {type Ref, useImperativeHandle, useRef} from 'react';
import {ScrollView, type ScrollViewInstance, type ScrollViewProps, StyleSheet} from 'react-native';

import {useScrollBottomInset} from '../../hooks/layout/useBottomInset';
import {useScrollToFocusedInput} from '../../hooks/layout/useScrollToFocusedInput';

interface ScreenScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: Ref<ScrollViewInstance>;
}

/** The scrolling body of a screen, with its gutter and a 16-point gap between children. */
export function ScreenScrollView({ref, ...scrollViewProps}: ScreenScrollViewProps) {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const focusedInputProps = useScrollToFocusedInput(scrollRef);
  const paddingBottom = useScrollBottomInset();
  useImperativeHandle(ref, () => scrollRef.current!, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, {paddingBottom}]}
      {...focusedInputProps}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1, gap: 16, paddingHorizontal: 20}});
