import {OWNER_ROLES} from '../../../functions/domain/roles';
import {INVOICED_PRODUCT_ID} from '../../../functions/domain/subscription';
import {useAccount} from '../../account/AccountProvider';
import {useStrings} from '../../strings/LocalizationProvider';
import {ListRow} from '../../ui/lists/ListRow';
import {RowGroup} from '../../ui/lists/RowGroup';

export function DeletionEffects() {
  const texts = useStrings().profile.deletion;
  const {role, subscription} = useAccount();
  const hasStoreBilling = OWNER_ROLES.includes(role) && subscription && subscription.productId !== INVOICED_PRODUCT_ID;
  return (
    <RowGroup>
      <ListRow icon="trash-can-outline" tone="danger" title={texts.deletedTitle} subtitle={texts.deleted[role]} />
      <ListRow icon="archive-outline" title={texts.keptTitle} subtitle={texts.kept[role]} />
      {hasStoreBilling && (
        <ListRow icon="credit-card-outline" tone="warning" title={texts.billingTitle} subtitle={texts.billing} />
      )}
    </RowGroup>
  );
}
