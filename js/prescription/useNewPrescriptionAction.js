import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {generateId} from '../utilities/generateId';

/** Returns the Button props that open a new prescription, or null for a lab's member. */
export function useNewPrescriptionAction(routeParams) {
  const navigation = useNavigation();
  const strings = useStrings();
  const {role, isReadOnly} = useAccount();
  if (role !== 'dentist') {
    return null;
  }
  return {
    label: strings.home.newPrescription,
    icon: 'plus',
    disabled: isReadOnly,
    onPress: () => navigation.navigate('Prescription', {caseId: generateId(), ...routeParams}),
  };
}
