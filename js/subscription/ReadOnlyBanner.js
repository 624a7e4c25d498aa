import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {Notice} from '../ui/Notice';

/** Says why the actions of a lapsed account are disabled, and how to resolve it. */
export function ReadOnlyBanner({style}) {
  const navigation = useNavigation();
  const strings = useStrings();
  const {role, isReadOnly} = useAccount();
  const isEmployee = role === 'employee';
  return (
    isReadOnly && (
      <Notice
        role="status"
        tone="warning"
        icon="lock-outline"
        message={isEmployee ? strings.subscription.labPlanEnded : strings.subscription.planEnded}
        action={isEmployee ? null : {label: strings.subscription.renew, onPress: () => navigation.navigate('Paywall')}}
        style={style}
      />
    )
  );
}
