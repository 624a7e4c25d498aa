import {Children} from 'react';
import {View} from 'react-native';
import {createUseStyles} from '../../theme/createUseStyles';
import {RADII, SHADOWS} from '../../theme/metrics';
import {Divider} from '../Divider';

/** One row's part of a card. In a List with gap={0}, consecutive items look like a RowGroup. */
export function RowGroupItem({isFirst, isLast, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({children}) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  item: {paddingHorizontal: 14, backgroundColor: colors.surface},
  first: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  last: {borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card, boxShadow: SHADOWS.card},
}));
