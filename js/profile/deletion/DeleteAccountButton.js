import {useState} from 'react';
import {useStrings} from '../../strings/LocalizationProvider';
import {Button} from '../../ui/Button';
import {DeleteAccountSheet} from './DeleteAccountSheet';

/** Deletes the account of a user who has no practice or lab, and therefore no Profile and no open cases. */
export function DeleteAccountButton() {
  const strings = useStrings();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label={strings.profile.deleteAccount} variant="dangerText" onPress={() => setIsConfirming(true)} />
      {isConfirming && <DeleteAccountSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
