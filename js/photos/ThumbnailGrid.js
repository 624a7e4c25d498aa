import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStrings} from '../strings/LocalizationProvider';
import {Column} from '../ui/Layout';
import {PhotoThumbnail} from './PhotoThumbnail';
import {useOpenPhoto} from './PhotoViewerProvider';
import {RemovePhotoButton} from './RemovePhotoButton';
import {UnconnectedStorageNotice} from './UnconnectedStorageNotice';

// At exactly 100%, rounding can wrap a row's last cell.
const ROW_WIDTH_PERCENT = 99.99;

/** Thumbnails that open the viewer of a PhotoViewerProvider. onRemove(photoId) adds a remove button to each. */
export const ThumbnailGrid = memo(function ThumbnailGrid({photos, columnCount = 3, aspectRatio = 1, onRemove}) {
  const strings = useStrings();
  const openPhoto = useOpenPhoto();

  if (photos.length === 0) {
    return null;
  }
  return (
    <Column gap={10}>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={[styles.cell, {width: `${ROW_WIDTH_PERCENT / columnCount}%`}]}>
            <PhotoThumbnail
              photo={photo}
              label={strings.photos.photoOfTotal(index + 1, photos.length)}
              aspectRatio={aspectRatio}
              onOpen={() => openPhoto(photo.id)}
            />
            {onRemove && <RemovePhotoButton photoNumber={index + 1} onPress={() => onRemove(photo.id)} />}
          </View>
        ))}
      </View>
      <UnconnectedStorageNotice photo={photos[0]} />
    </Column>
  );
});

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -4},
  cell: {maxWidth: 194, padding: 4},
});
