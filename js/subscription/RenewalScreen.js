import {closeFocusedScreen} from '../ui/screen/closeFocusedScreen';
import {Paywall} from './Paywall';
import {RestoreButton} from './RestoreButton';

/** The Paywall inside the app. A purchase returns to the screen on which Renew was pressed. */
export function RenewalScreen({navigation}) {
  return (
    <Paywall onClose={() => closeFocusedScreen(navigation)}>
      <RestoreButton variant="text" />
    </Paywall>
  );
}
