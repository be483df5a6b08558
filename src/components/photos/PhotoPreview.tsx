import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import type {Upload} from '../../hooks/photos/usePhotoUploads';
import type {Photo} from '../../utils/validation/photosSchema';
import {AppText} from '../primitives/AppText';
import {IconTile} from '../primitives/IconTile';
import {ProgressRing} from '../primitives/ProgressRing';

function UploadProgress({progress}: {progress: number}) {
  const {t} = useTranslation();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('catalogEditor.photos.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="rounded-full bg-surface p-1">
      <ProgressRing fraction={progress} tone="accent" size={48}>
        <AppText variant="caption" language="en" allowFontScaling={false}>{`${percent}%`}</AppText>
      </ProgressRing>
    </View>
  );
}

interface PhotoPreviewProps {
  photo: Photo;
  upload: Upload | undefined;
  /** Sets the size and the corner radius. */
  className: string;
}

/** A photo in an editor, under the progress or failure of its upload. */
export function PhotoPreview({photo, upload, className}: PhotoPreviewProps) {
  return (
    <View className={clsx('overflow-hidden bg-surface-muted', className)}>
      <Image source={{uri: photo.previewUri}} style={StyleSheet.absoluteFill} />
      {upload && (
        <View className="absolute inset-0 items-center justify-center">
          <View className="absolute inset-0 bg-on-fill opacity-50" />
          {upload.errorMessage ? (
            <IconTile icon="warning" tone="danger" size={44} />
          ) : (
            <UploadProgress progress={upload.progress} />
          )}
        </View>
      )}
    </View>
  );
}
