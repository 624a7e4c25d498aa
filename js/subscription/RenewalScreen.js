import {Paywall} from './Paywall';
import {RestoreButton} from './RestoreButton';

/** The Paywall inside the app. A purchase returns to the screen on which Renew was pressed. */
export function RenewalScreen({navigation}) {
  function closeScreen() {
    // The user may already have left while the purchase was in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Paywall onClose={closeScreen}>
      <RestoreButton variant="text" />
    </Paywall>
  );
}
