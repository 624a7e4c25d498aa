import {Image, ScrollView, StyleSheet, View} from 'react-native';
import {PhotoImportProgress} from '../photos/PhotoImportProgress';
import {PhotoSourceButtons} from '../photos/PhotoSourceButtons';
import {RemovePhotoButton} from '../photos/RemovePhotoButton';
import {useStrings} from '../strings/LocalizationProvider';
import {RADII} from '../theme/metrics';
import {Notice} from '../ui/Notice';

/** The photos of the next message. The sources are inline, because iOS cannot present a picker over a closing modal. */
export function ComposerAttachments({photos, photoImport, areSourcesShown, onRemove}) {
  const strings = useStrings();
  return (
    <>
      {photos.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.previews}>
          {photos.map((photo, index) => (
            <View key={photo.uri}>
              <Image source={{uri: photo.thumbnailUri}} accessibilityIgnoresInvertColors style={styles.preview} />
              <RemovePhotoButton photoNumber={index + 1} onPress={() => onRemove(photo)} />
            </View>
          ))}
        </ScrollView>
      )}
      <PhotoImportProgress photoImport={photoImport} />
      {areSourcesShown && photoImport.isCameraDenied && (
        <Notice role="alert" tone="warning" icon="camera-off-outline" {...strings.photos.cameraDenied} />
      )}
      {areSourcesShown && <PhotoSourceButtons photoImport={photoImport} />}
    </>
  );
}

const styles = StyleSheet.create({
  previews: {gap: 8},
  preview: {width: 84, height: 84, borderRadius: RADII.field},
});
