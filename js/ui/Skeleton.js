import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';
import {useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII} from '../theme/metrics';
import {Card} from './Card';
import {Column, Row} from './Layout';
import {contentStyles} from './screen/contentStyles';

/** Pulses its SkeletonBlock children, and announces them as loading. */
export function Skeleton({style, children}) {
  const strings = useStrings();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, {duration: 800}), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={strings.common.loading} style={[style, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({width = '100%', height = 12}) {
  return <View style={[useStyles().block, {width, height}]} />;
}

export function CardSkeleton({height}) {
  return (
    <Skeleton>
      <SkeletonBlock height={height} />
    </Skeleton>
  );
}

export function ListSkeleton({rowCount = 5}) {
  const styles = useStyles();
  return (
    <Skeleton style={[contentStyles.column, styles.list]}>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index}>
          <Row gap={12}>
            <SkeletonBlock width={48} height={48} />
            <Column gap={10} isFlexible>
              <SkeletonBlock width="50%" height={14} />
              <SkeletonBlock width="80%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

/** Fills a screen's content with one block for each of heights. */
export function ScreenSkeleton({heights}) {
  const styles = useStyles();
  return (
    <Skeleton style={[contentStyles.column, styles.list]}>
      {heights.map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </Skeleton>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  block: {borderRadius: RADII.field, backgroundColor: colors.surfaceVariant},
  list: {flexShrink: 1, gap: 10, paddingVertical: 4, overflow: 'hidden'},
}));
