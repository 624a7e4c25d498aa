import {useContext} from 'react';
import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {EmptyState} from '../ui/EmptyState';
import {QueryState} from '../ui/QueryState';
import {DetailParamsContext} from '../ui/screen/DetailParamsContext';
import {Screen} from '../ui/screen/Screen';
import {ScrollContent} from '../ui/screen/ScrollContent';
import {TabHeader} from '../ui/screen/TabHeader';
import {LabCard} from './LabCard';
import {useConnectedLabs} from './useConnectedLabs';

export function LabsScreen({navigation}) {
  const strings = useStrings();
  const {organization, isReadOnly} = useAccount();
  const selectedLabId = useContext(DetailParamsContext)?.labId;
  const labsQuery = useConnectedLabs();
  const hasLabs = labsQuery.data?.length > 0;
  const connectAction = {
    label: strings.labs.connectLab,
    icon: 'link-variant',
    disabled: isReadOnly,
    onPress: () => navigation.navigate('ConnectLab'),
  };

  return (
    <Screen
      header={<TabHeader overline={organization.name} title={strings.labs.title} />}
      floatingAction={hasLabs && connectAction}>
      <QueryState query={labsQuery}>
        {labs => (
          <ScrollContent hasFloatingAction={hasLabs}>
            {labs.map(lab => (
              <LabCard
                key={lab.id}
                lab={lab}
                isSelected={lab.id === selectedLabId}
                onPress={() => navigation.navigate('LabDetail', {labId: lab.id})}
              />
            ))}
            {!hasLabs && <EmptyState icon="flask-outline" {...strings.labs.empty} action={connectAction} />}
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
