import {formatCode} from '../../functions/domain/codes';
import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {Card} from '../ui/Card';
import {CollapsibleButton} from '../ui/CollapsibleButton';
import {Column, Row} from '../ui/Layout';
import {Text} from '../ui/Text';
import {useShareText} from '../ui/useShareText';

export function ConnectCodeCard() {
  const styles = useStyles();
  const strings = useStrings();
  const {organization} = useAccount();
  const shareText = useShareText();
  const code = formatCode(organization.connectCode);
  return (
    <Card gap={6} style={styles.card}>
      <Row isSpread isWrapping>
        <Column>
          <Text variant="caption" color="inverseOnSurfaceVariant">
            {strings.catalogue.connectCode}
          </Text>
          <Text variant="title" color="inverseOnSurface" selectable maxFontSizeMultiplier={1.4} style={styles.code}>
            {code}
          </Text>
        </Column>
        <CollapsibleButton
          label={strings.common.share}
          icon="export-variant"
          variant="inverse"
          isCompact
          onPress={() => shareText(strings.catalogue.connectInvitation(organization.name, code))}
        />
      </Row>
      <Text variant="caption" color="inverseOnSurfaceVariant">
        {strings.catalogue.connectCodeHint}
      </Text>
    </Card>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  card: {padding: 16, backgroundColor: colors.inverseSurface},
  code: {letterSpacing: 1.5},
}));
