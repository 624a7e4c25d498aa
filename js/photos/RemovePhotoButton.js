import {View} from 'react-native';
import {useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {MIN_TOUCH_SIZE, RADII} from '../theme/metrics';
import {Icon} from '../ui/Icon';
import {Touchable} from '../ui/Touchable';

/** Overlays the top right corner of a thumbnail. The disc is smaller than the touch target, to cover less of it. */
export function RemovePhotoButton({photoNumber, onPress}) {
  const styles = useStyles();
  const strings = useStrings();
  return (
    <Touchable aria-label={strings.photos.removePhoto(photoNumber)} onPress={onPress} style={styles.button}>
      <View style={styles.disc}>
        <Icon name="close" size={18} color="onPhoto" />
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 9,
    borderRadius: RADII.full,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.photoScrim,
  },
}));
