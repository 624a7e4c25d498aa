import {useAccount} from '../account/AccountProvider';
import {HeroScreen} from '../account/HeroScreen';
import {useStrings} from '../strings/LocalizationProvider';
import {Text} from '../ui/Text';
import {Offers} from './Offers';
import {PaywallHero} from './PaywallHero';
import {PlanRow} from './PlanRow';

/** The offers, or the plan once it is active. onClose is called by Back and after a purchase. */
export function Paywall({onClose, children}) {
  const texts = useStrings().subscription;
  const {subscriptionState} = useAccount();
  const isLapsed = subscriptionState === 'lapsed';
  return (
    <HeroScreen hero={<PaywallHero onBack={onClose} />} hasLongText>
      {isLapsed && <Text color="onSurfaceVariant">{texts.lapsedMessage}</Text>}
      {subscriptionState === 'active' ? (
        <PlanRow />
      ) : (
        <Offers purchaseLabel={isLapsed ? texts.renewPlan : texts.subscribe} onPurchased={onClose} />
      )}
      {children}
    </HeroScreen>
  );
}
