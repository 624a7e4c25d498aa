import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useStrings} from '../../strings/LocalizationProvider';
import {ConfirmSheet} from '../ConfirmSheet';
import {closeFocusedScreen} from '../screen/closeFocusedScreen';

/**
 * Asks before any back action removes a screen whose form isDirty. The screen renders discardSheet, and calls
 * closeScreen to leave without the question once its input is saved.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const strings = useStrings();
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({data}) => {
    if (isSavedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function closeScreen() {
    isSavedRef.current = true;
    closeFocusedScreen(navigation);
  }

  const discardSheet = blockedAction && (
    <ConfirmSheet
      title={strings.common.discardTitle}
      message={strings.common.discardMessage}
      confirmLabel={strings.common.discard}
      cancelLabel={strings.common.keepEditing}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );

  return {discardSheet, closeScreen};
}
