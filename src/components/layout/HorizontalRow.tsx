import {ScrollView, type ScrollViewProps} from 'react-native';

/** A short row that scrolls sideways and extends across the gutter of its parent. */
export function HorizontalRow(props: ScrollViewProps) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      // A scroll view clips the `hitSlop` of its children, so the padding makes room for it.
      className="-mx-gutter -my-0.5 shrink-0 grow-0"
      contentContainerClassName="grow gap-2 px-gutter py-0.5"
      {...props}
    />
  );
}
