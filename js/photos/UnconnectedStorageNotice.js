import {useStrings} from '../strings/LocalizationProvider';
import {Notice} from '../ui/Notice';
import {usePhotoSource} from './usePhotoSource';

/** Explains why photo is not transferred, in a release without a MediaStore. */
export function UnconnectedStorageNotice({photo}) {
  const strings = useStrings();
  const {state} = usePhotoSource(photo, {isThumbnail: true});
  return (
    state === 'unconnected' && (
      <Notice tone="warning" icon="cloud-off-outline" message={strings.errors['media-unavailable']} />
    )
  );
}
