import {StyleSheet, View} from 'react-native';
import {useStrings} from '../../strings/LocalizationProvider';
import {List} from '../../ui/lists/List';
import {SectionHeader} from '../../ui/SectionHeader';
import {Sheet} from '../../ui/Sheet';
import {ItemTiles} from './ItemTiles';
import {groupItemsByFit} from './suggestItems';

const COLUMN_COUNT = 2;

function buildGroupRows({name, serviceItems}) {
  const tileRows = Array.from({length: Math.ceil(serviceItems.length / COLUMN_COUNT)}, (_, index) => ({
    id: `${name}:${index}`,
    serviceItems: serviceItems.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  }));
  return [{id: name}, ...tileRows];
}

/** Lists a lab's whole catalogue, with the types that fit groupKind first. Other props go to ItemTiles. */
export function CatalogueSheet({title, serviceItems, groupKind, onClose, ...tileProps}) {
  const strings = useStrings();
  const renderRow = ({item: row}) =>
    row.serviceItems ? (
      <ItemTiles serviceItems={row.serviceItems} {...tileProps} />
    ) : (
      <SectionHeader title={strings.catalogue.groups[row.id]} />
    );
  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.list}>
        <List data={groupItemsByFit(serviceItems, groupKind).flatMap(buildGroupRows)} renderItem={renderRow} gap={8} />
      </View>
    </Sheet>
  );
}

// A virtualized list has no height of its own.
const styles = StyleSheet.create({list: {height: 620, flexShrink: 1}});
