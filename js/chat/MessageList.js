import {FlashList} from '@shopify/flash-list';
import {useCallback, useState} from 'react';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {SCREEN_MARGIN, SHADOWS} from '../theme/metrics';
import {IconButton} from '../ui/IconButton';
import {ListCell} from '../ui/lists/ListCell';
import {DeleteMessageSheet} from './DeleteMessageSheet';
import {ThreadPhotoViewer} from './ThreadPhotoViewer';
import {ThreadRow} from './ThreadRow';

// Within this fraction of the viewport from the end, the list follows new messages and the keyboard.
const FOLLOW_THRESHOLD = 0.3;
const SCROLL_POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  animateAutoScrollToBottom: false,
};

function getRowId(row) {
  return row.id;
}

function getRowType({message}) {
  if (!message) {
    return 'statusEvent';
  }
  return message.photoPath ? 'photo' : 'text';
}

function isBeyondFollowThreshold({contentSize, contentOffset, layoutMeasurement}) {
  return contentSize.height - contentOffset.y > layoutMeasurement.height * (1 + FOLLOW_THRESHOLD);
}

/** Lists rows (from buildThreadRows), and opens at the newest. */
export function MessageList({listRef, rows, header, onStartReached, onShowNewest}) {
  const styles = useStyles();
  const strings = useStrings();
  const {formatDay} = useFormatters();
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [viewedMessageId, setViewedMessageId] = useState(null);
  const [deletionId, setDeletionId] = useState(null);

  const renderRow = useCallback(
    ({item: row}) => (
      <ThreadRow
        dayLabel={row.isFirstOfDay && formatDay(row.time)}
        statusEvent={row.statusEvent}
        message={row.message}
        isFirstOfSender={row.isFirstOfSender}
        onOpenPhoto={setViewedMessageId}
        onDelete={setDeletionId}
      />
    ),
    [formatDay],
  );

  return (
    <>
      <FlashList
        ref={listRef}
        role="region"
        aria-label={strings.chat.messages}
        tabIndex={0}
        data={rows}
        keyExtractor={getRowId}
        getItemType={getRowType}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
        onStartReached={onStartReached}
        onStartReachedThreshold={0.5}
        onScroll={({nativeEvent}) => setIsScrolledBack(isBeyondFollowThreshold(nativeEvent))}
        keyboardShouldPersistTaps="handled"
      />
      {isScrolledBack && (
        <IconButton
          icon="chevron-double-down"
          label={strings.chat.showNewest}
          onPress={onShowNewest}
          style={styles.newestButton}
        />
      )}
      {viewedMessageId && (
        <ThreadPhotoViewer rows={rows} messageId={viewedMessageId} onClose={() => setViewedMessageId(null)} />
      )}
      {deletionId && <DeleteMessageSheet messageId={deletionId} onClose={() => setDeletionId(null)} />}
    </>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  newestButton: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: SCREEN_MARGIN,
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOWS.floating,
  },
}));
