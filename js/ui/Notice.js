import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {MIN_TOUCH_SIZE, RADII} from '../theme/metrics';
import {useMinTextWidthStyle} from '../theme/useMinTextWidthStyle';
import {joinDetails} from '../utilities/joinDetails';
import {Icon} from './Icon';
import {Column, Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useVoiceOverAnnouncement} from './useVoiceOverAnnouncement';

/** An inline message in one of the theme's tones, with an optional action {label, onPress}. */
export function Notice({icon, title, message, tone = 'progress', action, style, ...viewProps}) {
  const {tones} = useTheme();
  const textStyle = useMinTextWidthStyle(100);
  useVoiceOverAnnouncement(viewProps['aria-live'] && joinDetails(title, message));
  return (
    <Row gap={10} style={[styles.notice, {backgroundColor: tones[tone].fill}, style]} {...viewProps}>
      {icon && <Icon name={icon} size={20} color={tone} />}
      <Row gap={10} isFlexible isWrapping style={styles.content}>
        <Column style={[textStyle, styles.text]}>
          {title && (
            <Text variant="bodyStrong" color={tone}>
              {title}
            </Text>
          )}
          <Text color={tone} style={styles.message}>
            {message}
          </Text>
        </Column>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="bodyStrong" color={tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: 12, borderRadius: RADII.field},
  content: {rowGap: 0},
  text: {paddingVertical: 10},
  message: {fontSize: 14},
  action: {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center'},
});
