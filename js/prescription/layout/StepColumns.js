import {StyleSheet, View} from 'react-native';
import {useIsWideLayout} from '../../theme/useIsWideLayout';
import {Column} from '../../ui/Layout';

/** Shows first above second, or beside it in the wide layout. */
export function StepColumns({first, second}) {
  const isWideLayout = useIsWideLayout();
  return (
    <View style={isWideLayout ? styles.sideBySide : styles.stacked}>
      <Column gap={10} isFlexible={isWideLayout}>
        {first}
      </Column>
      <Column gap={10} isFlexible={isWideLayout}>
        {second}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({stacked: {gap: 10}, sideBySide: {flexDirection: 'row', gap: 16}});
