import {useAccount} from '../account/AccountProvider';
import {useFormatters} from '../strings/LocalizationProvider';
import {ListRow} from '../ui/lists/ListRow';
import {Text} from '../ui/Text';

/** A ListRow that ends with an amount in the lab's currency. */
export function AmountRow({amount, ...rowProps}) {
  const {formatPrice} = useFormatters();
  const {organization} = useAccount();
  return (
    <ListRow
      value={
        <Text variant="bodyStrong" isTabular>
          {formatPrice(amount, organization.currency)}
        </Text>
      }
      {...rowProps}
    />
  );
}
