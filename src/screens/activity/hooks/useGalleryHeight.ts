import {useIsCompactHeight} from '../../../hooks/layout/useIsCompactHeight';

/** Returns less on a short screen, which leaves room for the sessions. */
export function useGalleryHeight(): number {
  return useIsCompactHeight() ? 220 : 300;
}
