import {useRef} from 'react';
import {isChatWritable} from '../../functions/domain/caseStatus';
import {CHAT_OPEN_DAYS_AFTER_CLOSE} from '../../functions/domain/limits';
import {useAccount} from '../account/AccountProvider';
import {getOtherOrganizationName} from '../cases/getOtherOrganizationName';
import {StatusPill} from '../cases/StatusPill';
import {useCase} from '../cases/useCase';
import {useStrings} from '../strings/LocalizationProvider';
import {EmptyState} from '../ui/EmptyState';
import {Notice} from '../ui/Notice';
import {QueryState} from '../ui/QueryState';
import {Screen} from '../ui/screen/Screen';
import {StackHeader} from '../ui/screen/StackHeader';
import {UnavailableScreen} from '../ui/screen/UnavailableScreen';
import {joinDetails} from '../utilities/joinDetails';
import {useClockValue} from '../utilities/useClockValue';
import {Composer} from './Composer';
import {MessageList} from './MessageList';
import {ThreadHeader} from './ThreadHeader';
import {ThreadSkeleton} from './ThreadSkeleton';
import {useMarkMessagesRead} from './useMarkMessagesRead';
import {useThread} from './useThread';

function ChatHeader({labCase}) {
  const strings = useStrings();
  const {side} = useAccount();
  return (
    <StackHeader
      title={getOtherOrganizationName(labCase, side)}
      subtitle={joinDetails(labCase.patientName, strings.caseDetail.title(labCase.caseNumber))}>
      <StatusPill status={labCase.status} />
    </StackHeader>
  );
}

/** Holds the thread below Screen, so that a message renders neither the header nor the composer again. */
function Thread({labCase, isWritable, listRef, onShowNewest}) {
  const thread = useThread(labCase.id);
  useMarkMessagesRead(labCase, thread.messages);
  return (
    <QueryState query={thread} skeleton={<ThreadSkeleton />}>
      {rows => (
        <MessageList
          listRef={listRef}
          rows={rows}
          header={<ThreadHeader thread={thread} isWritable={isWritable} />}
          onStartReached={thread.loadEarlier}
          onShowNewest={onShowNewest}
        />
      )}
    </QueryState>
  );
}

function SentCaseChat({labCase}) {
  const strings = useStrings();
  const listRef = useRef(null);
  const isWritable = useClockValue(now => isChatWritable(labCase, now));
  const showNewest = () => listRef.current?.scrollToEnd({animated: false});

  const footer = isWritable ? (
    <Composer caseId={labCase.id} onSent={showNewest} />
  ) : (
    <Notice tone="neutral" icon="lock-outline" message={strings.chat.closed(CHAT_OPEN_DAYS_AFTER_CLOSE)} />
  );
  return (
    <Screen header={<ChatHeader labCase={labCase} />} footer={footer}>
      <Thread labCase={labCase} isWritable={isWritable} listRef={listRef} onShowNewest={showNewest} />
    </Screen>
  );
}

export function ChatScreen({route, navigation}) {
  const strings = useStrings();
  const {caseId} = route.params;
  const caseQuery = useCase(caseId);

  if (!caseQuery.data) {
    return <UnavailableScreen title={strings.chat.title} query={caseQuery} skeleton={<ThreadSkeleton />} />;
  }
  if (caseQuery.data.status === 'draft') {
    const action = {label: strings.chat.openDraft, onPress: () => navigation.replace('Prescription', {caseId})};
    return (
      <Screen header={<StackHeader title={strings.chat.title} subtitle={caseQuery.data.patientName} />}>
        <EmptyState icon="message-lock-outline" tone="neutral" action={action} {...strings.chat.draft} />
      </Screen>
    );
  }
  return <SentCaseChat key={caseId} labCase={caseQuery.data} />;
}
