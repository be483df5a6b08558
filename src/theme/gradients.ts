import {applyOpacity} from './colors';

/** Returns a `backgroundImage` that fades out `hexColor` over `shape`: "circle 76px at 40% 45%". */
export function buildRadialGradient(shape: string, hexColor: string, opacity: number): string {
  return `radial-gradient(${shape}, ${applyOpacity(hexColor, opacity)}, ${applyOpacity(hexColor, 0)})`;
}
