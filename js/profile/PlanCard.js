import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {OWNER_ROLES} from '../../functions/domain/roles';
import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {PlanRow} from '../subscription/PlanRow';
import {RestoreButton} from '../subscription/RestoreButton';
import {Button} from '../ui/Button';
import {ButtonRow} from '../ui/ButtonRow';
import {RowGroupItem} from '../ui/lists/RowGroup';

export function PlanCard() {
  const navigation = useNavigation();
  const texts = useStrings().subscription;
  const {role, subscriptionState, isReadOnly} = useAccount();
  return (
    <RowGroupItem isFirst isLast>
      <PlanRow />
      {OWNER_ROLES.includes(role) && (
        <View style={styles.actions}>
          <ButtonRow>
            <RestoreButton variant="tonal" isCompact />
            {isReadOnly && (
              <Button
                label={subscriptionState === 'lapsed' ? texts.renewPlan : texts.choosePlan}
                isCompact
                onPress={() => navigation.navigate('Paywall', undefined, {pop: true})}
              />
            )}
          </ButtonRow>
        </View>
      )}
    </RowGroupItem>
  );
}

const styles = StyleSheet.create({actions: {paddingBottom: 14}});
