import {useAccount} from '../account/AccountProvider';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {ListRow} from '../ui/lists/ListRow';
import {Pill} from '../ui/Pill';
import {describePlan} from './describePlan';

const STATE_TONES = {none: 'neutral', active: 'success', lapsed: 'warning'};

export function PlanRow() {
  const strings = useStrings();
  const account = useAccount();
  const {name, expiryText} = describePlan(account, strings, useFormatters());
  const state = account.subscriptionState;
  return (
    <ListRow
      icon="credit-card-outline"
      title={name}
      subtitle={expiryText}
      value={<Pill label={strings.subscription.states[state]} tone={STATE_TONES[state]} />}
    />
  );
}
