import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useIsOnline} from '../services/ConnectivityProvider';
import {useServices} from '../services/ServicesProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {Column} from '../ui/Layout';
import {Notice} from '../ui/Notice';
import {Skeleton, SkeletonBlock} from '../ui/Skeleton';
import {Text} from '../ui/Text';
import {useAction} from '../ui/useAction';
import {getYearlySavingPercent} from './getYearlySavingPercent';
import {OFFER_TILE_HEIGHT, OfferTile} from './OfferTile';
import {purchaseSubscription} from './subscriptionActions';

function OfferPicker({offers, purchaseLabel, onPurchased}) {
  const texts = useStrings().subscription;
  const sortedOffers = [...offers].sort((first, second) => second.price - first.price);
  const [productId, setProductId] = useState(sortedOffers[0].productId);
  const purchaseAction = useAction(purchaseSubscription, {onSuccess: onPurchased});
  return (
    <>
      <Column role="radiogroup" aria-label={texts.choosePlan} gap={10} style={styles.offers}>
        {sortedOffers.map(offer => (
          <OfferTile
            key={offer.productId}
            offer={offer}
            savingPercent={getYearlySavingPercent(offers)}
            isSelected={offer.productId === productId}
            disabled={purchaseAction.isPending}
            onPress={() => setProductId(offer.productId)}
          />
        ))}
      </Column>
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        {texts.terms}
      </Text>
      <Button label={purchaseLabel} isBusy={purchaseAction.isPending} onPress={() => purchaseAction.run(productId)} />
    </>
  );
}

/** Loads the store's offers, and sells the one that the user selects. */
export function Offers(pickerProps) {
  const strings = useStrings();
  const isOnline = useIsOnline();
  const {subscriptionService} = useServices();
  const offersQuery = useQuery({
    queryKey: ['offers'],
    queryFn: () => subscriptionService.getOffers(),
    enabled: isOnline,
  });

  if (offersQuery.data?.length > 0) {
    return <OfferPicker offers={offersQuery.data} {...pickerProps} />;
  }
  if (offersQuery.data) {
    return <Notice tone="neutral" icon="store-off-outline" {...strings.subscription.noStore} />;
  }
  if (offersQuery.isError) {
    return (
      <Notice
        role="alert"
        tone="warning"
        icon="alert-circle-outline"
        message={strings.subscription.offersFailed}
        action={{label: strings.common.retry, onPress: () => offersQuery.refetch()}}
      />
    );
  }
  return (
    isOnline && (
      <Skeleton>
        <Column gap={10}>
          <SkeletonBlock height={OFFER_TILE_HEIGHT} />
          <SkeletonBlock height={OFFER_TILE_HEIGHT} />
          <SkeletonBlock height={18} />
          <SkeletonBlock height={52} />
        </Column>
      </Skeleton>
    )
  );
}

// The margin leaves room for the saving label, which overlaps the first tile's top edge.
const styles = StyleSheet.create({offers: {marginTop: 8}});
