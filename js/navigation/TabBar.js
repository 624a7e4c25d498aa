import {View} from 'react-native';
import {useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII} from '../theme/metrics';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

function TabBarItem({route: {icon, getTitle, Badge}, isSelected, onPress}) {
  const styles = useStyles();
  const strings = useStrings();
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.item}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={icon} size={24} color={color} />
      </View>
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={!isSelected && styles.label}>
        {getTitle(strings)}
      </Text>
      {Badge && <Badge style={styles.badge} />}
    </Touchable>
  );
}

export function TabBar({routes, selectedName, bottomInset, onSelect}) {
  const styles = useStyles();
  const strings = useStrings();
  return (
    <View role="tablist" aria-label={strings.common.mainMenu} style={[styles.bar, {paddingBottom: bottomInset}]}>
      {routes.map(route => (
        <TabBarItem
          key={route.name}
          route={route}
          isSelected={route.name === selectedName}
          onPress={() => onSelect(route.name)}
        />
      ))}
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  item: {flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 3, paddingVertical: 8},
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  selectedIndicator: {backgroundColor: colors.primaryContainer},
  label: {fontWeight: '500'},
  badge: {position: 'absolute', top: 3, left: '50%', marginLeft: 6},
}));
