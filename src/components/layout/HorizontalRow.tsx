import {ScrollView, type ScrollViewProps} from 'react-native';

/** A short row that scrolls sideways and extends across the gutter of its parent. */
export function HorizontalRow(props: ScrollViewProps) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter shrink-0 grow-0"
      contentContainerClassName="grow gap-2 px-gutter"
      {...props}
    />
  );
}
