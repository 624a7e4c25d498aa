import {useMemo} from 'react';
import {getStatusEventsQuery} from '../cases/caseQueries';
import {useQueuedMessages} from '../outbox/useQueuedWork';
import {combineQueries} from '../services/queries/combineQueries';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {hasUnloadedPages, usePagedQuery} from '../services/queries/usePagedQuery';
import {getMessagesQuery} from './chatQueries';
import {buildThreadRows} from './threadRows';

const EMPTY_THREAD = {messages: [], statusEvents: []};

/** Listens to a case's thread. data holds its rows; unsent messages are listed even before the server answers. */
export function useThread(caseId) {
  const messagesQuery = usePagedQuery(getMessagesQuery(caseId));
  const statusEventsQuery = useLiveQuery(getStatusEventsQuery(caseId));
  const queuedMessages = useQueuedMessages(caseId);
  const {data, error, retry} = combineQueries({messages: messagesQuery, statusEvents: statusEventsQuery});
  const {messages, statusEvents} = data ?? EMPTY_THREAD;
  const hasEarlier = !data || hasUnloadedPages({...messagesQuery, error});

  const rows = useMemo(
    () => buildThreadRows({messages, queuedMessages, statusEvents, hasEarlier}),
    [messages, queuedMessages, statusEvents, hasEarlier],
  );

  return {
    data: data || rows.length > 0 ? rows : undefined,
    error,
    retry,
    messages,
    hasEarlier,
    loadEarlier: messagesQuery.loadMore,
  };
}
