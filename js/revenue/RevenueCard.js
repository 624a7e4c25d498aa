import {useAccount} from '../account/AccountProvider';
import {useFormatters} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {useIsCompactLayout} from '../theme/useIsCompactLayout';
import {Card} from '../ui/Card';
import {Row} from '../ui/Layout';
import {Text} from '../ui/Text';

/** The dark card that leads with one amount. */
export function RevenueCard({label, revenue, trailing, children}) {
  const styles = useStyles();
  const {formatPrice} = useFormatters();
  const {organization} = useAccount();
  const isCompactLayout = useIsCompactLayout();
  return (
    <Card gap={2} style={styles.card}>
      <Text variant="caption" color="inverseOnSurfaceVariant">
        {label}
      </Text>
      <Row isWrapping>
        <Text
          variant="display"
          color="inverseOnSurface"
          maxFontSizeMultiplier={1.2}
          style={isCompactLayout ? styles.compactAmount : styles.amount}>
          {formatPrice(revenue, organization.currency)}
        </Text>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  card: {padding: 18, backgroundColor: colors.inverseSurface},
  amount: {fontSize: 32},
  compactAmount: {fontSize: 28},
}));
