import {useCallback, useEffect, useRef, useState} from 'react';
import {useAccount} from '../account/AccountProvider';
import {AssignSheet} from '../cases/AssignSheet';
import {CaseList} from '../cases/CaseList';
import {InboxActions} from './InboxActions';

/** A CaseList with the lab's actions on Sent cases. It scrolls to the top whenever scrollResetKey changes. */
export function HomeCaseList({scrollResetKey, ...listProps}) {
  const {side} = useAccount();
  const listRef = useRef(null);
  const [caseToAssign, setCaseToAssign] = useState(null);

  // The list recycles cards, so the key keeps one case's pending action from showing on another.
  const renderActions = useCallback(
    labCase =>
      side === 'lab' &&
      labCase.status === 'sent' && <InboxActions key={labCase.id} labCase={labCase} onAssign={setCaseToAssign} />,
    [side],
  );

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [scrollResetKey]);

  return (
    <>
      <CaseList ref={listRef} renderActions={renderActions} {...listProps} />
      {caseToAssign && <AssignSheet labCase={caseToAssign} onClose={() => setCaseToAssign(null)} />}
    </>
  );
}
