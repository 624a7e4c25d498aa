import {useState} from 'react';
import {useUnsentCount} from '../outbox/useQueuedWork';
import {useServices} from '../services/ServicesProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {signOut} from './authentication';

/** requestSignOut signs out at once, or with unsent work opens signOutSheet, which the screen renders. */
export function useConfirmedSignOut() {
  const services = useServices();
  const texts = useStrings().account.unsent;
  const unsentCount = useUnsentCount();
  const [warnedCount, setWarnedCount] = useState(0);

  const signOutSheet = warnedCount > 0 && (
    <ConfirmSheet
      title={texts.title}
      message={texts.message(warnedCount)}
      confirmLabel={texts.confirm}
      cancelLabel={texts.cancel}
      onConfirm={() => signOut(services)}
      onClose={() => setWarnedCount(0)}
    />
  );

  return {signOutSheet, requestSignOut: () => (unsentCount > 0 ? setWarnedCount(unsentCount) : signOut(services))};
}
