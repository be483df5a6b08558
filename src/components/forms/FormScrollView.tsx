import {createContext, type ReactNode, useRef} from 'react';
import {type ScrollViewInstance, View, type ViewInstance} from 'react-native';

import {ScreenScrollView} from '../layout/ScreenScrollView';

// Keeps a label that two inputs share in view above the second one.
const SCROLL_MARGIN = 96;

export const ScrollToFieldContext = createContext<((field: ViewInstance) => void) | null>(null);

/** The scrolling body of a form. A FormField inside it can scroll itself into view. */
export function FormScrollView({children}: {children: ReactNode}) {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);

  function scrollToField(field: ViewInstance) {
    if (contentRef.current) {
      field.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({y: Math.max(0, y - SCROLL_MARGIN)}),
      );
    }
  }

  return (
    <ScrollToFieldContext value={scrollToField}>
      <ScreenScrollView ref={scrollRef}>
        <View ref={contentRef} collapsable={false} className="gap-4">
          {children}
        </View>
      </ScreenScrollView>
    </ScrollToFieldContext>
  );
}
