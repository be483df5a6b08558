import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../components/controls/Button';
import {TextButton} from '../../../components/controls/TextButton';
import {GradientCard} from '../../../components/layout/GradientCard';
import {PhotoPreview} from '../../../components/photos/PhotoPreview';
import {UploadFailure} from '../../../components/photos/UploadFailure';
import {IconTile} from '../../../components/primitives/IconTile';
import {usePhotoUploads} from '../../../hooks/photos/usePhotoUploads';

export function PortraitPicker() {
  const {t} = useTranslation();
  const {photos, uploadByPhotoId, replacePhoto, retryUpload, removePhoto} = usePhotoUploads();
  const [photo] = photos;
  const upload = photo && uploadByPhotoId[photo.id];

  return (
    <>
      <GradientCard startTone="accent" endTone="brand" className="items-center gap-3 p-4">
        {photo ? (
          <PhotoPreview photo={photo} upload={upload} className="h-24 w-24 rounded-full" />
        ) : (
          <IconTile icon="user" tone="brand" size={96} />
        )}
        <View className="flex-row flex-wrap items-center justify-center gap-4">
          <Button
            label={t(photo ? 'catalogEditor.coach.changePhoto' : 'catalogEditor.coach.addPhoto')}
            variant="muted"
            size="small"
            icon="imageAdd"
            onPress={replacePhoto}
          />
          {photo && (
            <TextButton
              label={t('catalogEditor.photos.remove')}
              color="danger"
              onPress={() => removePhoto(photo.id)}
            />
          )}
        </View>
      </GradientCard>
      {photo && <UploadFailure upload={upload} onRetry={() => retryUpload(photo.id)} />}
    </>
  );
}
