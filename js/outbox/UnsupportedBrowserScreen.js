import {useStrings} from '../strings/LocalizationProvider';
import {EmptyState} from '../ui/EmptyState';
import {Screen} from '../ui/screen/Screen';

export function UnsupportedBrowserScreen({onSignOut}) {
  const strings = useStrings();
  const signOutAction = {label: strings.account.signOut, variant: 'tonal', onPress: onSignOut};
  return (
    <Screen>
      <EmptyState icon="lock-outline" tone="warning" {...strings.outbox.unsupportedBrowser} action={signOutAction} />
    </Screen>
  );
}
