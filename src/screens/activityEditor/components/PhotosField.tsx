import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActivityCover} from '../../../components/activity/ActivityCover';
import {FormField} from '../../../components/forms/FormField';
import {UploadFailure} from '../../../components/photos/UploadFailure';
import {AppText} from '../../../components/primitives/AppText';
import {Icon} from '../../../components/primitives/Icon';
import {IconTile} from '../../../components/primitives/IconTile';
import {Touchable} from '../../../components/primitives/Touchable';
import {usePhotoUploads} from '../../../hooks/photos/usePhotoUploads';
import {type ActivityFieldsProps, type ActivityValues, canHaveSport} from '../activityForm';
import {PhotoTile} from './PhotoTile';

const MAX_PHOTO_COUNT = 8;

/** The cover that participants see until the activity has a photo. */
function DefaultCoverTile({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  const {control} = useFormContext<ActivityValues>();
  const [category, sport] = useWatch({control, name: ['category', 'sport']});

  return (
    <Touchable onPress={onPress}>
      <ActivityCover
        activity={{category, sport: canHaveSport(category) ? sport : null, images: []}}
        className="h-44 items-end justify-end rounded-card p-3">
        <View className="min-h-11 flex-row items-center gap-2 rounded-full bg-surface px-4">
          <Icon name="imageAdd" size={18} color="accent" isFilled />
          <AppText variant="label">{t('catalogEditor.photos.add')}</AppText>
        </View>
      </ActivityCover>
    </Touchable>
  );
}

function AddPhotosTile({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();

  return (
    <View className="w-1/4 p-1">
      <Touchable
        aria-label={t('catalogEditor.photos.add')}
        onPress={onPress}
        className="h-20 items-center justify-center rounded-input border border-dashed border-outline bg-surface">
        <IconTile icon="imageAdd" tone="accent" size={40} />
      </Touchable>
    </View>
  );
}

function PhotoGrid() {
  const {t} = useTranslation();
  const {photos, uploadByPhotoId, addPhotos, retryUpload, movePhoto, removePhoto} =
    usePhotoUploads();

  if (photos.length === 0) {
    return <DefaultCoverTile onPress={() => addPhotos(MAX_PHOTO_COUNT)} />;
  }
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
          <AddPhotosTile onPress={() => addPhotos(MAX_PHOTO_COUNT)} />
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
  const hasPhotos = useWatch({control, name: 'photos'}).length > 0;

  return (
    <FormField
      control={control}
      name="photos"
      label={t('catalogEditor.photos.label')}
      isLabelHidden
      hint={t(`catalogEditor.photos.${hasPhotos ? 'hint' : 'defaultCoverHint'}`, {
        maxCount: MAX_PHOTO_COUNT,
      })}
      renderControl={() => <PhotoGrid />}
    />
  );
}
