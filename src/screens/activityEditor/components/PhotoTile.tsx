import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MenuCard, MenuRow} from '../../../components/layout/MenuRow';
import {PhotoPreview} from '../../../components/photos/PhotoPreview';
import {Badge} from '../../../components/primitives/Badge';
import {Icon} from '../../../components/primitives/Icon';
import {Touchable} from '../../../components/primitives/Touchable';
import {Sheet} from '../../../components/sheets/Sheet';
import {useSheet} from '../../../components/sheets/useSheet';
import type {Upload} from '../../../hooks/photos/usePhotoUploads';
import {joinDetails} from '../../../i18n/formatters';
import type {Photo} from '../../../utils/validation/photosSchema';

interface PhotoTileProps {
  photo: Photo;
  upload: Upload | undefined;
  index: number;
  isLast: boolean;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

/** A photo in the grid. It opens a sheet that moves or removes it. */
export function PhotoTile({photo, upload, index, isLast, onMove, onRemove}: PhotoTileProps) {
  const {t} = useTranslation();
  const sheet = useSheet();
  const isCover = index === 0;
  const coverLabel = t('catalogEditor.photos.cover');
  const label = joinDetails([
    t('catalogEditor.photos.name', {number: index + 1}),
    isCover && coverLabel,
  ]);

  function moveToIndex(toIndex: number) {
    sheet.close();
    onMove(toIndex);
  }

  return (
    <View className={clsx('p-1', isCover ? 'w-full' : 'w-1/4')}>
      <Touchable aria-label={label} aria-busy={upload && !upload.errorMessage} onPress={sheet.open}>
        <PhotoPreview
          photo={photo}
          upload={upload}
          className={isCover ? 'h-44 rounded-card' : 'h-20 rounded-input'}
        />
        {isCover && (
          <View className="absolute w-full flex-row items-center justify-between p-3">
            <Badge label={coverLabel} tone="brand" isSolid />
            <View className="rounded-full bg-surface p-2">
              <Icon name="edit" size={16} />
            </View>
          </View>
        )}
      </Touchable>
      <Sheet {...sheet.props} title={label}>
        <PhotoPreview photo={photo} upload={upload} className="h-40 rounded-card" />
        <MenuCard>
          {!isCover && (
            <MenuRow
              icon="checkCircle"
              tone="brand"
              label={t('catalogEditor.photos.makeCover')}
              onPress={() => moveToIndex(0)}
            />
          )}
          {index > 1 && (
            <MenuRow
              icon="back"
              tone="accent"
              label={t('catalogEditor.photos.moveEarlier')}
              onPress={() => moveToIndex(index - 1)}
            />
          )}
          {!isLast && (
            <MenuRow
              icon="forward"
              tone="accent"
              label={t('catalogEditor.photos.moveLater')}
              onPress={() => moveToIndex(index + 1)}
            />
          )}
          <MenuRow
            icon="trash"
            tone="danger"
            label={t('catalogEditor.photos.remove')}
            onPress={onRemove}
          />
        </MenuCard>
      </Sheet>
    </View>
  );
}
