import {useCallback, useRef, useState} from 'react';
import {StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Gallery} from 'react-native-zoom-toolkit';
import {useKeyboardShortcuts} from '../../src/components/KeyboardShortcuts';
import {useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII, SCREEN_MARGIN} from '../theme/metrics';
import {FullScreenModal} from '../ui/FullScreenModal';
import {IconButton} from '../ui/IconButton';
import {Column, Row} from '../ui/Layout';
import {Notice} from '../ui/Notice';
import {Spinner} from '../ui/Spinner';
import {Text} from '../ui/Text';
import {PHOTO_STATE_ICONS} from './photoStates';
import {PhotoViewerPage} from './PhotoViewerPage';
import {usePhotoSource} from './usePhotoSource';

function renderPage(photo) {
  return <PhotoViewerPage photo={photo} />;
}

// Gallery does not re-render a page whose item changed, so the arrival of a photo must remount its page.
function getPageKey({id, uploadState}) {
  return `${id}:${uploadState}`;
}

function PhotoStatus({photo}) {
  const styles = useStyles();
  const strings = useStrings();
  const {uri, state, retry} = usePhotoSource(photo);
  if (!state) {
    return !uri && <Spinner color="onPhoto" />;
  }
  return (
    <Notice
      role="status"
      tone="inverse"
      icon={PHOTO_STATE_ICONS[state]}
      message={strings.photos.states[state]}
      action={retry && {label: strings.common.retry, onPress: retry}}
      style={styles.status}
    />
  );
}

function Pager({index, photoCount, onSelect}) {
  const styles = useStyles();
  const {photos} = useStrings();
  // The index wraps, because disabling the focused button at either end would drop the keyboard focus.
  const selectPrevious = () => onSelect((index + photoCount - 1) % photoCount);
  const selectNext = () => onSelect((index + 1) % photoCount);

  useKeyboardShortcuts({ArrowLeft: selectPrevious, ArrowRight: selectNext});

  return (
    <Row style={styles.pager}>
      <IconButton icon="chevron-left" color="onPhoto" label={photos.previousPhoto} onPress={selectPrevious} />
      <Text aria-live="polite" variant="bodyStrong" color="onPhoto" isTabular>
        {photos.countOfTotal(index + 1, photoCount)}
      </Text>
      <IconButton icon="chevron-right" color="onPhoto" label={photos.nextPhoto} onPress={selectNext} />
    </Row>
  );
}

function ViewerContent({photos, initialIndex = 0, onClose}) {
  const styles = useStyles();
  const strings = useStrings();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef(null);
  const [galleryIndex, setGalleryIndex] = useState(initialIndex);
  const index = Math.min(galleryIndex, photos.length - 1);
  const closeOnSwipeDown = useCallback(direction => direction === 'down' && onClose(), [onClose]);

  return (
    <GestureHandlerRootView style={styles.viewer}>
      <StatusBar barStyle="light-content" />
      <Gallery
        ref={galleryRef}
        data={photos}
        initialIndex={initialIndex}
        renderItem={renderPage}
        keyExtractor={getPageKey}
        windowSize={3}
        gap={SCREEN_MARGIN}
        onIndexChange={setGalleryIndex}
        onSwipe={closeOnSwipeDown}
      />
      <View style={[styles.controls, insets]}>
        <IconButton icon="close" variant="photo" label={strings.common.close} onPress={onClose} />
        <Column gap={12} style={styles.footer}>
          <PhotoStatus key={photos[index].id} photo={photos[index]} />
          {photos.length > 1 && (
            <Pager index={index} photoCount={photos.length} onSelect={next => galleryRef.current.setIndex(next)} />
          )}
        </Column>
      </View>
    </GestureHandlerRootView>
  );
}

/** Shows photos full screen, with swipe, pinch and double-tap zoom. It is open while it is rendered. */
export function PhotoViewer(props) {
  const strings = useStrings();
  return (
    <FullScreenModal label={strings.photos.photo} onClose={props.onClose}>
      <ViewerContent {...props} />
    </FullScreenModal>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  viewer: {flex: 1, backgroundColor: colors.photoBackground},
  controls: {position: 'absolute', justifyContent: 'space-between', padding: SCREEN_MARGIN, pointerEvents: 'box-none'},
  footer: {alignItems: 'center', pointerEvents: 'box-none'},
  status: {width: '100%', maxWidth: 360},
  pager: {borderRadius: RADII.full, backgroundColor: colors.toast},
}));
