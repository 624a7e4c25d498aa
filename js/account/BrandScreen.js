import {StyleSheet} from 'react-native';
import {useStrings} from '../strings/LocalizationProvider';
import {useIsShortWindow} from '../theme/useIsShortWindow';
import {useIsWideLayout} from '../theme/useIsWideLayout';
import {BrandMark} from '../ui/BrandMark';
import {Column, Row} from '../ui/Layout';
import {Text} from '../ui/Text';
import {HeroScreen} from './HeroScreen';

function BrandHero() {
  const strings = useStrings();
  const isWideLayout = useIsWideLayout();
  const Logo = useIsShortWindow() ? Row : Column;
  return (
    <Column gap={8}>
      <Logo gap={10}>
        <BrandMark size={isWideLayout ? 76 : 60} />
        <Text
          variant="display"
          color="inverseOnSurface"
          allowFontScaling={false}
          style={isWideLayout ? styles.wideName : styles.name}>
          {strings.common.appName}
        </Text>
      </Logo>
      <Text
        color="inverseOnSurfaceVariant"
        maxFontSizeMultiplier={1.4}
        style={isWideLayout ? styles.wideTagline : styles.tagline}>
        {strings.account.tagline}
      </Text>
    </Column>
  );
}

/** A HeroScreen under the app's name, for a visitor who is not in a practice or lab. */
export function BrandScreen({title, children}) {
  const isShortWindow = useIsShortWindow();
  return (
    <HeroScreen hero={<BrandHero />} hasLongText={isShortWindow}>
      <Text role="heading" aria-level={1} variant="title">
        {title}
      </Text>
      {children}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  name: {fontSize: 40, lineHeight: 48},
  wideName: {fontSize: 56, lineHeight: 68},
  tagline: {fontSize: 17, lineHeight: 24},
  wideTagline: {fontSize: 22, lineHeight: 30},
});
