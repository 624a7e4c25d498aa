import {StyleSheet, View} from 'react-native';
import {SectionHeader} from '../SectionHeader';
import {List} from './List';
import {RowGroupItem} from './RowGroup';

function buildSectionRows(section, sectionIndex) {
  const itemRows = section.items.map((item, index) => ({id: `${section.id}:${item.id}`, section, index}));
  return [{id: section.id, section, isHeader: true, isFirstHeader: sectionIndex === 0}, ...itemRows];
}

function getRowType(row) {
  return row.isHeader ? 'header' : 'item';
}

function renderRow({item: {section, index, isHeader, isFirstHeader}}) {
  const {title, detail, items, renderItem} = section;
  return isHeader ? (
    <View style={[styles.header, isFirstHeader && styles.firstHeader]}>
      <SectionHeader title={title} detail={detail} />
    </View>
  ) : (
    <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
      {renderItem(items[index])}
    </RowGroupItem>
  );
}

/** A List of sections [{id, title, detail?, items, renderItem(item)}], each a SectionHeader above a RowGroup. */
export function SectionedList({sections, ...listProps}) {
  const rows = sections.flatMap(buildSectionRows);
  return <List data={rows} gap={0} getItemType={getRowType} renderItem={renderRow} {...listProps} />;
}

const styles = StyleSheet.create({header: {paddingVertical: 10}, firstHeader: {paddingTop: 0}});
