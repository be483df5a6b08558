import type {ReactNode, RefObject} from 'react';
import {type AccessibilityActionEvent, View} from 'react-native';
import type {CarouselRef} from 'react-native-reanimated-carousel';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface CarouselPositionProps {
  carouselRef: RefObject<CarouselRef | null>;
  label: string;
  activeIndex: number;
  slideCount: number;
  /** What a screen reader says for `activeIndex`. */
  valueText: string;
  /** The visible indicator. */
  children: ReactNode;
}

/** A carousel's indicator, through which a screen reader changes the slide. */
export function CarouselPosition({
  carouselRef,
  label,
  activeIndex,
  slideCount,
  valueText,
  children,
}: CarouselPositionProps) {
  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'increment') {
      carouselRef.current?.next();
    } else {
      carouselRef.current?.prev();
    }
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={slideCount}
      aria-valuenow={activeIndex + 1}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}>
      {children}
    </View>
  );
}
