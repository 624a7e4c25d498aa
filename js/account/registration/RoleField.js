import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {OWNER_ROLES} from '../../../functions/domain/roles';
import {useStrings} from '../../strings/LocalizationProvider';
import {RADII} from '../../theme/metrics';
import {Icon} from '../../ui/Icon';
import {Column, Row} from '../../ui/Layout';
import {RadioMark} from '../../ui/RadioMark';
import {Text} from '../../ui/Text';
import {Tile} from '../../ui/Tile';

const ROLE_ICONS = {dentist: 'tooth-outline', technician: 'flask-outline'};

function RoleTile({accountRole, isSelected, onPress}) {
  const {roles, roleHints} = useStrings().account;
  return (
    <Tile aria-label={roles[accountRole]} isSelected={isSelected} onPress={onPress} style={styles.tile}>
      <Row isSpread>
        <Icon name={ROLE_ICONS[accountRole]} size={28} color="primary" />
        <RadioMark isSelected={isSelected} />
      </Row>
      <Column>
        <Text variant="subtitle">{roles[accountRole]}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {roleHints[accountRole]}
        </Text>
      </Column>
    </Tile>
  );
}

export function RoleField({control}) {
  const strings = useStrings();
  const {field} = useController({control, name: 'role'});
  return (
    <Row role="radiogroup" aria-label={strings.account.roleQuestion} gap={10} style={styles.group}>
      {OWNER_ROLES.map(role => (
        <RoleTile
          key={role}
          accountRole={role}
          isSelected={role === field.value}
          onPress={() => field.onChange(role)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: {alignItems: 'stretch'},
  tile: {flex: 1, justifyContent: 'flex-start', gap: 8, paddingVertical: 12, borderRadius: RADII.card},
});
