import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FormField} from '../../../components/forms/FormField';
import {UploadFailure} from '../../../components/photos/UploadFailure';
import {AppText} from '../../../components/primitives/AppText';
import {IconTile} from '../../../components/primitives/IconTile';
import {Touchable} from '../../../components/primitives/Touchable';
import {usePhotoUploads} from '../../../hooks/photos/usePhotoUploads';
import type {ActivityFieldsProps} from '../activityForm';
import {PhotoTile} from './PhotoTile';

const MAX_PHOTO_COUNT = 8;

function AddPhotosTile({isLarge, onPress}: {isLarge: boolean; onPress: () => void}) {
  const {t} = useTranslation();
  const label = t('catalogEditor.photos.add');

  return (
    <View className={clsx('p-1', isLarge ? 'w-full' : 'w-1/4')}>
      <Touchable
        aria-label={label}
        onPress={onPress}
        className={clsx(
          'items-center justify-center gap-2 border border-dashed border-outline bg-surface',
          isLarge ? 'h-36 rounded-card' : 'h-20 rounded-input',
        )}>
        <IconTile icon="imageAdd" tone="accent" size={isLarge ? 56 : 40} />
        {isLarge && (
          <AppText variant="label" color="accent">
            {label}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

function PhotoGrid() {
  const {t} = useTranslation();
  const {photos, uploadByPhotoId, addPhotos, retryUpload, movePhoto, removePhoto} =
    usePhotoUploads();

  return (
    <>
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            upload={uploadByPhotoId[photo.id]}
            index={index}
            isLast={index === photos.length - 1}
            onMove={toIndex => movePhoto(photo.id, toIndex)}
            onRemove={() => removePhoto(photo.id)}
          />
        ))}
        {photos.length < MAX_PHOTO_COUNT && (
          <AddPhotosTile isLarge={photos.length === 0} onPress={() => addPhotos(MAX_PHOTO_COUNT)} />
        )}
      </View>
      {photos.map((photo, index) => (
        <UploadFailure
          key={photo.id}
          upload={uploadByPhotoId[photo.id]}
          title={t('catalogEditor.photos.failed', {number: index + 1})}
          onRetry={() => retryUpload(photo.id)}
        />
      ))}
    </>
  );
}

export function PhotosField({control}: ActivityFieldsProps) {
  const {t} = useTranslation();

  return (
    <FormField
      control={control}
      name="photos"
      label={t('catalogEditor.photos.label')}
      hint={t('catalogEditor.photos.hint', {maxCount: MAX_PHOTO_COUNT})}
      renderControl={() => <PhotoGrid />}
    />
  );
}
