import {StyleSheet} from 'react-native';
import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {useIsShortWindow} from '../theme/useIsShortWindow';
import {useIsWideLayout} from '../theme/useIsWideLayout';
import {BrandMark} from '../ui/BrandMark';
import {Icon} from '../ui/Icon';
import {Column, Row} from '../ui/Layout';
import {BackButton} from '../ui/screen/BackButton';
import {Text} from '../ui/Text';

/** With onBack, a back button takes the place of the brand mark. */
export function PaywallHero({onBack}) {
  const strings = useStrings();
  const isWideLayout = useIsWideLayout();
  const isShortWindow = useIsShortWindow();
  const {organization, side, subscriptionState} = useAccount();
  return (
    <Column gap={16} style={styles.hero}>
      {onBack ? (
        <BackButton color="inverseOnSurface" onPress={onBack} style={styles.backButton} />
      ) : (
        !isShortWindow && <BrandMark size={44} />
      )}
      <Column gap={12} style={styles.message}>
        <Column gap={2}>
          <Text variant="captionStrong" color="inverseOnSurfaceVariant" numberOfLines={1}>
            {organization.name}
          </Text>
          <Text
            role="heading"
            aria-level={1}
            variant={isWideLayout ? 'display' : 'headline'}
            color="inverseOnSurface"
            maxFontSizeMultiplier={1.4}>
            {strings.subscription.headlines[subscriptionState]}
          </Text>
        </Column>
        <Column gap={6}>
          {Object.values(strings.subscription.benefits[side]).map(benefit => (
            <Row key={benefit}>
              <Icon name="check" size={20} color="inversePrimary" />
              <Text variant="input" color="inverseOnSurfaceVariant" style={styles.benefit}>
                {benefit}
              </Text>
            </Row>
          ))}
        </Column>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: {flexGrow: 1, paddingTop: 4},
  message: {marginTop: 'auto'},
  backButton: {marginLeft: -16},
  benefit: {flexShrink: 1},
});
