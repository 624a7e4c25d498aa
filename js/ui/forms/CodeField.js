import {StyleSheet} from 'react-native';
import {TYPOGRAPHY} from '../../theme/typography';
import {TextField} from './TextField';

/** A TextField for a connect or invite code. It keeps the text as typed; codeSchema normalizes it. */
export function CodeField(fieldProps) {
  return (
    <TextField
      placeholder="XXXX-XXXX"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      contentStyle={styles.code}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  code: {fontSize: 20, fontWeight: TYPOGRAPHY.subtitle.fontWeight, letterSpacing: 2},
});
