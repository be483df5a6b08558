import {useState} from 'react';

import type {SheetControlProps} from './Sheet';

export interface SheetState {
  open: () => void;
  close: () => void;
  /** Spread these into the sheet. */
  props: SheetControlProps;
}

export function useSheet(): SheetState {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  return {open: () => setIsOpen(true), close, props: {isOpen, onClose: close}};
}
