import {useRef, useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {showToast} from '../../components/feedback/toast';
import {useDeviceServices} from '../../device/DeviceServicesContext';
import type {PickedImage} from '../../device/types';
import {getErrorMessage} from '../../i18n/errorMessages';
import {getApiUrl} from '../../services/apiClient';
import {uploadImage} from '../../services/generated/media';
import type {ImageResponse} from '../../services/generated/models';
import type {Photo} from '../../utils/validation/photosSchema';

const UPLOAD_TIMEOUT_MS = 120_000;

/** A pending or failed upload. */
export interface Upload {
  file: Blob;
  abortController: AbortController;
  /** The sent part of `file`, from 0 to 1. */
  progress: number;
  errorMessage?: string;
}

interface PhotoUploads {
  photos: Photo[];
  uploadByPhotoId: Record<string, Upload | undefined>;
  /** Opens the picker and appends the chosen photos, until the field holds `maxCount`. */
  addPhotos: (maxCount: number) => Promise<void>;
  /** Opens the picker and makes the chosen photo the field's only one. */
  replacePhoto: () => Promise<void>;
  retryUpload: (photoId: string) => void;
  movePhoto: (photoId: string, toIndex: number) => void;
  removePhoto: (photoId: string) => void;
}

export function convertToPhoto({key, cardUrl}: ImageResponse): Photo {
  return {id: key, key, previewUri: getApiUrl(cardUrl)};
}

/** Edits the `photos` field of the surrounding EditorScreen, and uploads each picked photo. */
export function usePhotoUploads(): PhotoUploads {
  const {t} = useTranslation();
  const {pickImages} = useDeviceServices();
  const form = useFormContext<{photos: Photo[]}>();
  const photos = useWatch({control: form.control, name: 'photos'});
  const [uploadByPhotoId, setUploadByPhotoId] = useState<PhotoUploads['uploadByPhotoId']>({});
  const pickedCount = useRef(0);

  function updatePhotos(update: (currentPhotos: Photo[]) => Photo[]) {
    form.setValue('photos', update(form.getValues('photos')), {
      shouldDirty: true,
      // Only a save reports an unfinished upload. A change can only clear that error.
      shouldValidate: form.getFieldState('photos').invalid,
    });
  }

  function setUpload(photoId: string, upload: Upload | undefined) {
    setUploadByPhotoId(current => ({...current, [photoId]: upload}));
  }

  /** Ignores an event that arrives after the upload succeeded or its photo was removed. */
  function updateUpload(photoId: string, changes: Partial<Upload>) {
    setUploadByPhotoId(current => {
      const upload = current[photoId];
      return upload ? {...current, [photoId]: {...upload, ...changes}} : current;
    });
  }

  async function uploadFile(photoId: string, file: Blob) {
    const upload = {file, abortController: new AbortController(), progress: 0};
    setUpload(photoId, upload);
    try {
      const {key} = await uploadImage(
        {file},
        {
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({progress = 0}) => updateUpload(photoId, {progress}),
        },
        upload.abortController.signal,
      );
      updatePhotos(current =>
        current.map(photo => (photo.id === photoId ? {...photo, key} : photo)),
      );
      setUpload(photoId, undefined);
    } catch (error) {
      updateUpload(photoId, {errorMessage: getErrorMessage(error)});
    }
  }

  function appendImage({uri, file}: PickedImage) {
    pickedCount.current += 1;
    const id = `picked-${pickedCount.current}`;
    updatePhotos(current => [...current, {id, previewUri: uri, key: null}]);
    void uploadFile(id, file);
  }

  async function openPicker(maxCount: number) {
    try {
      return await pickImages(maxCount);
    } catch {
      showToast('danger', t('catalogEditor.photos.pickerFailed'));
      return [];
    }
  }

  async function addPhotos(maxCount: number) {
    const images = await openPicker(maxCount - photos.length);
    const remainingCount = maxCount - form.getValues('photos').length;
    images.slice(0, remainingCount).forEach(appendImage);
    // Before Android 13, the picker does not enforce its selection limit.
    if (images.length > remainingCount) {
      showToast('danger', t('catalogEditor.photos.tooMany', {maxCount}));
    }
  }

  async function replacePhoto() {
    const [image] = await openPicker(1);
    if (image) {
      form.getValues('photos').forEach(photo => removePhoto(photo.id));
      appendImage(image);
    }
  }

  function retryUpload(photoId: string) {
    const upload = uploadByPhotoId[photoId];
    if (upload) {
      void uploadFile(photoId, upload.file);
    }
  }

  function movePhoto(photoId: string, toIndex: number) {
    updatePhotos(current => {
      const reordered = current.filter(photo => photo.id !== photoId);
      reordered.splice(toIndex, 0, ...current.filter(photo => photo.id === photoId));
      return reordered;
    });
  }

  function removePhoto(photoId: string) {
    uploadByPhotoId[photoId]?.abortController.abort();
    setUpload(photoId, undefined);
    updatePhotos(current => current.filter(photo => photo.id !== photoId));
  }

  return {photos, uploadByPhotoId, addPhotos, replacePhoto, retryUpload, movePhoto, removePhoto};
}
