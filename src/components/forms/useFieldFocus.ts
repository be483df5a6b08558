import {type RefObject, use, useImperativeHandle, useRef} from 'react';
import type {RefCallBack} from 'react-hook-form';
import type {ViewInstance} from 'react-native';

import {ScrollToFieldContext} from './FormScrollView';

/**
 * Returns the ref for a Field. When the form focuses `formRef`, such as after a failed validation,
 * the Field scrolls into view with its error, and `onFocus` is called.
 */
export function useFieldFocus(
  formRef: RefCallBack,
  onFocus?: () => void,
): RefObject<ViewInstance | null> {
  const scrollToField = use(ScrollToFieldContext);
  const fieldRef = useRef<ViewInstance>(null);

  useImperativeHandle(formRef, () => ({
    focus() {
      onFocus?.();
      if (fieldRef.current) {
        scrollToField?.(fieldRef.current);
      }
    },
  }));

  return fieldRef;
}
