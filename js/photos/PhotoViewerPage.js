import {Image, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {fitContainer} from 'react-native-zoom-toolkit';
import {usePhotoSource} from './usePhotoSource';

/** Shows the thumbnail, which is usually cached, until the full photo covers it. */
export function PhotoViewerPage({photo}) {
  const frame = useSafeAreaFrame();
  const sources = [usePhotoSource(photo, {isThumbnail: true}), usePhotoSource(photo)];
  return (
    <View accessibilityIgnoresInvertColors style={fitContainer(photo.width / photo.height, frame)}>
      {sources.map(
        ({uri, onError}, index) =>
          uri && (
            // By default, Android downsamples a local file to the view's size, which would blur it when zoomed.
            <Image key={index} source={{uri}} resizeMethod="scale" onError={onError} style={StyleSheet.absoluteFill} />
          ),
      )}
    </View>
  );
}
