import {FlashList} from '@shopify/flash-list';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../../services/ConnectivityProvider';
import {useStrings} from '../../strings/LocalizationProvider';
import {FLOATING_ACTION_CLEARANCE} from '../../theme/metrics';
import {Button} from '../Button';
import {contentStyles} from '../screen/contentStyles';
import {Spinner} from '../Spinner';
import {ListCell} from './ListCell';

// FlashList's default on the phone. On the web it would mount twice as many rows outside the viewport.
const DRAW_DISTANCE = 250;
// FlashList fills the viewport in batches, with a layout after each. Its default of 2 takes five passes.
const OVERRIDE_PROPS = {initialDrawBatchSize: 5};

function getItemId(item) {
  return item.id;
}

function ListFooter({pagedQuery}) {
  const strings = useStrings();
  const isOnline = useIsOnline();
  return (
    <View style={styles.footer}>
      {isOnline && pagedQuery?.isLoadingMore && <Spinner />}
      {pagedQuery?.error && <Button label={strings.common.retry} variant="text" onPress={() => pagedQuery.retry()} />}
    </View>
  );
}

/**
 * A virtualized list of items that have an id, aligned like ScrollContent. header scrolls with the items, gap
 * separates them, and pagedQuery (from usePagedQuery) loads its next page near the end.
 */
export function List({renderItem, header, gap = 10, pagedQuery, ...listProps}) {
  const renderAlignedItem = useCallback(
    itemInfo => <View style={[contentStyles.column, {paddingBottom: gap}]}>{renderItem(itemInfo)}</View>,
    [renderItem, gap],
  );
  return (
    <FlashList
      keyExtractor={getItemId}
      renderItem={renderAlignedItem}
      CellRendererComponent={ListCell}
      drawDistance={DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      ListHeaderComponent={<View style={[contentStyles.column, styles.top, header && styles.header]}>{header}</View>}
      ListFooterComponent={<ListFooter pagedQuery={pagedQuery} />}
      onEndReached={pagedQuery?.loadMore}
      // By default FlashList holds the scroll position, which would hide a row that arrives at the top.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  top: {paddingTop: 4},
  header: {gap: 10, paddingBottom: 10},
  footer: {height: FLOATING_ACTION_CLEARANCE, justifyContent: 'center'},
});
