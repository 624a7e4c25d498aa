import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII} from '../theme/metrics';
import {Icon} from '../ui/Icon';
import {Column, Row} from '../ui/Layout';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

function SideMenuItem({route: {icon, getTitle, Badge}, isSelected, onPress}) {
  const styles = useStyles();
  const strings = useStrings();
  const color = isSelected ? 'sideMenu' : 'inverseOnSurface';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selected]}>
      <Icon name={icon} color={color} />
      <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
        {getTitle(strings)}
      </Text>
      {Badge && <Badge />}
    </Touchable>
  );
}

export function SideMenu({routes, selectedRoute, onSelect}) {
  const styles = useStyles();
  const strings = useStrings();
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.menu, {paddingTop: insets.top, paddingLeft: insets.left}]}>
      <Row style={styles.brand}>
        <Icon name="tooth" size={30} color="inverseOnSurface" />
        <Text variant="title" color="inverseOnSurface" allowFontScaling={false}>
          {strings.common.appName}
        </Text>
      </Row>
      <ScrollView>
        <Column
          role="tablist"
          aria-label={strings.common.mainMenu}
          aria-orientation="vertical"
          gap={4}
          style={styles.items}>
          {routes.map(route => (
            <SideMenuItem
              key={route.name}
              route={route}
              isSelected={route === selectedRoute}
              onPress={() => onSelect(route)}
            />
          ))}
        </Column>
      </ScrollView>
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  menu: {backgroundColor: colors.sideMenu},
  brand: {paddingHorizontal: 24, paddingTop: 22, paddingBottom: 12},
  items: {width: 210, padding: 14},
  item: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADII.full,
  },
  selected: {backgroundColor: colors.inverseOnSurface},
  label: {flex: 1},
}));
