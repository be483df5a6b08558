import {type ImageLibraryOptions, launchImageLibrary} from 'react-native-image-picker';

import type {PickedImage} from '../types';

// Above the largest size that the server stores, and far below its upload limits.
const MAX_SIDE_PIXELS = 1920;

const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  // With a quality below 1, both platforms re-encode HEIC and WebP as JPEG at any size.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

export async function pickImages(maxCount: number): Promise<PickedImage[]> {
  const response = await launchImageLibrary({...PICKER_OPTIONS, selectionLimit: maxCount});
  if (response.errorCode) {
    throw new Error(`launchImageLibrary failed (${response.errorCode}): ${response.errorMessage}`);
  }

  return (response.assets ?? []).map(({uri, fileName = 'photo.jpg', type = 'image/jpeg'}) => {
    if (!uri) {
      throw new Error(`launchImageLibrary returned no uri for ${fileName}`);
    }
    // React Native's FormData reads a file from this descriptor, which the DOM types do not know.
    return {uri, file: {uri, name: fileName, type} as unknown as Blob};
  });
}
