import type {PickedImage} from '../../src/device/types';

/** Opens the browser's file chooser in place of the phone's photo library. */
export function pickImages(maxCount: number): Promise<PickedImage[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/jpeg,image/png';
  input.multiple = maxCount > 1;

  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(Array.from(input.files ?? [], file => ({uri: URL.createObjectURL(file), file})));
    input.click();
  });
}
