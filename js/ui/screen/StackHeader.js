import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useStrings} from '../../strings/LocalizationProvider';
import {IconButton} from '../IconButton';
import {Column, Row} from '../Layout';
import {Text} from '../Text';

/** The header of a pushed screen. onBack replaces the default back action, and children are trailing actions. */
export function StackHeader({title, subtitle, onBack, children}) {
  const navigation = useNavigation();
  const strings = useStrings();
  return (
    <Row gap={4} style={styles.header}>
      <IconButton
        icon="chevron-left"
        size={30}
        label={strings.common.back}
        onPress={onBack ?? (() => navigation.goBack())}
        style={styles.backButton}
      />
      <Column isFlexible>
        <Text role="heading" aria-level={1} variant="subtitle" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 60, paddingVertical: 8},
  backButton: {marginLeft: -12},
});
