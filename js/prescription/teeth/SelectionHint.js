import {StyleSheet} from 'react-native';
import {useStrings} from '../../strings/LocalizationProvider';
import {Text} from '../../ui/Text';
import {useVoiceOverAnnouncement} from '../../ui/useVoiceOverAnnouncement';
import {useToothGroups} from './useToothGroups';

function getHintName({groupKind, lines, anchorTooth}) {
  if (anchorTooth) {
    return 'bridgeEnd';
  }
  return groupKind === 'bridge' && lines.some(line => line.groupKind === 'bridge') ? 'pontic' : groupKind;
}

/** Says what the next press does, or why the last one failed. Both share one row, so that the chart does not move. */
export function SelectionHint({groupKind, anchorTooth, errorName}) {
  const texts = useStrings().prescription;
  const hintName = getHintName({groupKind, anchorTooth, lines: useToothGroups()});
  const message = errorName ? texts.selectionErrors[errorName] : texts.selectionHints[hintName];
  useVoiceOverAnnouncement(message);
  return (
    <Text
      role={errorName ? 'alert' : 'status'}
      aria-live="polite"
      variant={errorName ? 'captionStrong' : 'caption'}
      color={errorName ? 'error' : 'onSurfaceVariant'}
      isCentered
      style={styles.hint}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({hint: {marginVertical: -4}});
