import type {BottomSheetModal} from '@gorhom/bottom-sheet';
import {NavigationContext} from '@react-navigation/native';
import {type RefObject, use, useEffect, useEffectEvent, useId, useRef} from 'react';
import {BackHandler, Keyboard} from 'react-native';

import {registerOpenSheet} from './openSheets';

interface SheetPresentation {
  sheetId: string;
  modalRef: RefObject<BottomSheetModal | null>;
  handleDismiss: () => void;
}

/**
 * Drives the imperative BottomSheetModal from `isOpen`. It closes the sheet on Android's back
 * button, and when a link or a notification opens another screen below it.
 */
export function useSheetPresentation(isOpen: boolean, onClose: () => void): SheetPresentation {
  const sheetId = useId();
  // Undefined inside another sheet, which unmounts this one when it closes.
  const navigation = use(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  // Dismissing a modal that is not presented leaves it unable to open again.
  const isPresented = useRef(false);
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const modal = modalRef.current;
    Keyboard.dismiss();
    isPresented.current = true;
    modal?.present();
    const unregisterSheet = registerOpenSheet(sheetId);
    const removeBlurListener = navigation?.addListener('blur', () => requestClose());
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });

    return () => {
      unregisterSheet();
      removeBlurListener?.();
      backSubscription.remove();
      if (isPresented.current) {
        isPresented.current = false;
        modal?.dismiss();
      }
    };
  }, [isOpen, navigation, sheetId]);

  function handleDismiss() {
    if (isPresented.current) {
      isPresented.current = false;
      onClose();
    }
  }

  return {sheetId, modalRef, handleDismiss};
}
