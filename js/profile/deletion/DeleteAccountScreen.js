import {useState} from 'react';
import {useOpenCases} from '../../cases/useOpenCases';
import {useStrings} from '../../strings/LocalizationProvider';
import {Button} from '../../ui/Button';
import {QueryState} from '../../ui/QueryState';
import {ScrollContent} from '../../ui/screen/ScrollContent';
import {StackHeader} from '../../ui/screen/StackHeader';
import {ProfileFrame} from '../ProfileFrame';
import {DeleteAccountSheet} from './DeleteAccountSheet';
import {DeletionEffects} from './DeletionEffects';
import {OpenCasesWarning} from './OpenCasesWarning';

export function DeleteAccountScreen() {
  const strings = useStrings();
  const openCasesQuery = useOpenCases();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ProfileFrame
      header={<StackHeader title={strings.profile.deleteAccount} />}
      footer={
        <Button
          label={strings.profile.deletion.proceed}
          variant="danger"
          disabled={!openCasesQuery.data}
          onPress={() => setIsConfirming(true)}
        />
      }>
      <QueryState query={openCasesQuery}>
        {openCases => (
          <ScrollContent>
            <OpenCasesWarning openCases={openCases} />
            <DeletionEffects />
          </ScrollContent>
        )}
      </QueryState>
      {isConfirming && <DeleteAccountSheet onClose={() => setIsConfirming(false)} />}
    </ProfileFrame>
  );
}
