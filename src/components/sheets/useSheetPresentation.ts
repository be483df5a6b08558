import type {BottomSheetModal} from '@gorhom/bottom-sheet';
import {type RefObject, useEffect, useEffectEvent, useRef} from 'react';
import {BackHandler, Keyboard} from 'react-native';

interface SheetPresentation {
  modalRef: RefObject<BottomSheetModal | null>;
  handleDismiss: () => void;
}

/** Drives the imperative BottomSheetModal from `isOpen`, and closes it on Android's back button. */
export function useSheetPresentation(isOpen: boolean, onClose: () => void): SheetPresentation {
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
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });

    return () => {
      backSubscription.remove();
      if (isPresented.current) {
        isPresented.current = false;
        modal?.dismiss();
      }
    };
  }, [isOpen]);

  function handleDismiss() {
    if (isPresented.current) {
      isPresented.current = false;
      onClose();
    }
  }

  return {modalRef, handleDismiss};
}
