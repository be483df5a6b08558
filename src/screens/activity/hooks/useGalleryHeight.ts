import {useIsCompactHeight} from '../../../hooks/layout/useIsCompactHeight';

/** Returns less on a short screen, so that the first session needs no scrolling. */
export function useGalleryHeight(): number {
  return useIsCompactHeight() ? 220 : 300;
}
