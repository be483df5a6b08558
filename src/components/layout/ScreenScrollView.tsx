import type {Ref} from 'react';
import {ScrollView, type ScrollViewInstance, type ScrollViewProps, StyleSheet} from 'react-native';

import {useScrollBottomInset} from '../../hooks/layout/useBottomInset';

/** The scrolling body of a screen, with its gutter and a 16-point gap between children. */
export function ScreenScrollView(props: ScrollViewProps & {ref?: Ref<ScrollViewInstance>}) {
  const paddingBottom = useScrollBottomInset();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, {paddingBottom}]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1, gap: 16, paddingHorizontal: 20}});
