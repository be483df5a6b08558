import {type RefObject, useRef} from 'react';
import {
  type LayoutChangeEvent,
  type ScrollViewInstance,
  type ScrollViewProps,
  TextInput,
} from 'react-native';

const LABEL_HEIGHT = 40;
const HINT_HEIGHT = 48;

/** Returns the props with which a scroll view keeps its focused input visible when it shrinks. */
export function useScrollToFocusedInput(
  scrollRef: RefObject<ScrollViewInstance | null>,
): Pick<ScrollViewProps, 'onLayout' | 'onScroll'> {
  const viewport = useRef({offset: 0, height: Infinity});

  function scrollToInput(_left: number, top: number, _width: number, inputHeight: number) {
    const {offset, height} = viewport.current;
    const inputOffset = top + inputHeight - height;
    // The hint or error is shown too, unless that hides the label.
    const y = Math.max(inputOffset, Math.min(inputOffset + HINT_HEIGHT, top - LABEL_HEIGHT));
    if (y > offset) {
      scrollRef.current?.scrollTo({y});
    }
  }

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    const hasShrunk = layout.height < viewport.current.height;
    viewport.current.height = layout.height;
    const content = scrollRef.current?.getInnerViewRef();
    if (hasShrunk && content) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(content, scrollToInput);
    }
  }

  return {
    onLayout: handleLayout,
    onScroll({nativeEvent}) {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
  };
}
