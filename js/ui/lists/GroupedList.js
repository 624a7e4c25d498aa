import {useCallback} from 'react';
import {List} from './List';
import {RowGroupItem} from './RowGroup';

/** A List whose rows look like one RowGroup. */
export function GroupedList({data, renderRow, ...listProps}) {
  const lastIndex = data.length - 1;
  const renderItem = useCallback(
    ({item, index}) => (
      <RowGroupItem isFirst={index === 0} isLast={index === lastIndex}>
        {renderRow(item)}
      </RowGroupItem>
    ),
    [renderRow, lastIndex],
  );
  return <List data={data} gap={0} renderItem={renderItem} {...listProps} />;
}
