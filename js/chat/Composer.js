import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {useTheme} from 'react-native-paper';
import {MessageInput} from '../../src/components/MessageInput';
import {usePhotoDropZone} from '../../src/components/PhotoDropZone';
import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {MIN_TOUCH_SIZE} from '../theme/metrics';
import {TYPOGRAPHY} from '../theme/typography';
import {FieldError} from '../ui/forms/FieldError';
import {IconButton} from '../ui/IconButton';
import {Row} from '../ui/Layout';
import {ComposerAttachments} from './ComposerAttachments';
import {useComposer} from './useComposer';

export function Composer({caseId, onSent}) {
  const styles = useStyles();
  const strings = useStrings();
  const {colors} = useTheme();
  const {isReadOnly} = useAccount();
  const isFocused = useIsFocused();
  const [areSourcesShown, setAreSourcesShown] = useState(false);
  const {text, setText, validationCode, attachments, photoImport, removeAttachment, canSend, submitMessage} =
    useComposer(caseId, () => {
      setAreSourcesShown(false);
      onSent();
    });
  const {isDragging} = usePhotoDropZone({isEnabled: isFocused && !isReadOnly, onDrop: photoImport.importPhotos});
  const placeholder = attachments.length > 0 ? strings.chat.caption : strings.chat.message;

  function toggleSources() {
    Keyboard.dismiss();
    setAreSourcesShown(!areSourcesShown);
  }

  return (
    <>
      <ComposerAttachments
        attachments={attachments}
        photoImport={photoImport}
        areSourcesShown={areSourcesShown && !isReadOnly}
        onRemove={removeAttachment}
      />
      <Row style={styles.row}>
        <IconButton
          icon={areSourcesShown ? 'chevron-down' : 'camera-outline'}
          size={28}
          color="primary"
          label={strings.chat.attachPhoto}
          aria-expanded={areSourcesShown}
          disabled={isReadOnly}
          onPress={toggleSources}
          style={styles.attachButton}
        />
        <MessageInput
          aria-label={strings.chat.message}
          aria-invalid={Boolean(validationCode)}
          placeholder={isReadOnly ? strings.chat.planRequired : placeholder}
          placeholderTextColor={colors.onSurfaceVariant}
          value={text}
          editable={!isReadOnly}
          onChangeText={setText}
          onFocus={() => setAreSourcesShown(false)}
          onSubmitEditing={submitMessage}
          style={[styles.input, isDragging && styles.dropTarget, validationCode && styles.invalid]}
        />
        <IconButton
          icon="send"
          size={20}
          variant="primary"
          label={strings.chat.send}
          disabled={!canSend}
          onPress={submitMessage}
        />
      </Row>
      <FieldError validationCode={validationCode} />
    </>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  row: {alignItems: 'flex-end'},
  attachButton: {marginLeft: -8, marginRight: -6},
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.background,
    color: colors.onSurface,
    outlineColor: colors.primary,
  },
  dropTarget: {borderStyle: 'dashed', borderColor: colors.primary},
  invalid: {borderColor: colors.error},
}));
