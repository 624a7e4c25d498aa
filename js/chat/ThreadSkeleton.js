import {StyleSheet, View} from 'react-native';
import {contentStyles} from '../ui/screen/contentStyles';
import {Skeleton, SkeletonBlock} from '../ui/Skeleton';

const BUBBLE_WIDTHS = ['70%', '55%', '45%', '65%'];

export function ThreadSkeleton() {
  return (
    <Skeleton style={[contentStyles.column, styles.thread]}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.outgoing}>
          <SkeletonBlock width={width} height={60} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  thread: {flex: 1, justifyContent: 'flex-end', gap: 8, paddingBottom: 8, overflow: 'hidden'},
  outgoing: {alignItems: 'flex-end'},
});
