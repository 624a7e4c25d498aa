import {Linking} from 'react-native';
import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {ButtonRow} from '../ui/ButtonRow';

/** Gallery and Camera. Open Settings replaces Camera while the permission is denied. */
export function PhotoSourceButtons({photoImport: {isCameraDenied, takePhoto, pickPhotos}, disabled}) {
  const {photos} = useStrings();
  const buttonProps = {isCompact: true, disabled};
  return (
    <ButtonRow>
      <Button label={photos.gallery} icon="image-outline" variant="tonal" onPress={pickPhotos} {...buttonProps} />
      {isCameraDenied ? (
        <Button label={photos.openSettings} onPress={() => Linking.openSettings()} {...buttonProps} />
      ) : (
        <Button label={photos.camera} icon="camera-outline" onPress={takePhoto} {...buttonProps} />
      )}
    </ButtonRow>
  );
}
