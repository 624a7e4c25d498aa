import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useStackHeaderHeight} from '../../theme/useStackHeaderHeight';
import {Column, Row} from '../Layout';
import {Text} from '../Text';
import {BackButton} from './BackButton';

/** The header of a pushed screen. children are trailing actions. */
export function StackHeader({title, subtitle, children}) {
  const navigation = useNavigation();
  const minHeight = useStackHeaderHeight();
  return (
    <Row gap={4} style={[styles.header, {minHeight}]}>
      <BackButton onPress={() => navigation.goBack()} />
      <Column isFlexible>
        <Text role="heading" aria-level={1} variant="subtitle" numberOfLines={2} maxFontSizeMultiplier={1.4}>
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

const styles = StyleSheet.create({header: {paddingVertical: 8}});
