import {Modal} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

/** A transparent Modal that extends under the system bars. It is a separate native window, with its own insets. */
export function FullScreenModal({label, onClose, children}) {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </Modal>
  );
}
