import {useState} from 'react';
import {useAccount} from '../../../account/AccountProvider';
import {PrintSheet} from '../../../print/PrintSheet';
import {useDiscardGuard} from '../../../ui/forms/useDiscardGuard';
import {CancelSheet, ChangeLabSheet} from './CancelSheet';
import {CompleteSheet} from './CompleteSheet';
import {DeclineSheet} from './DeclineSheet';
import {DelaySheet} from './DelaySheet';
import {getActionNames} from './getActionNames';
import {RemakeSheet} from './RemakeSheet';

const SHEETS_BY_NAME = {
  decline: DeclineSheet,
  delay: DelaySheet,
  complete: CompleteSheet,
  cancel: CancelSheet,
  changeLab: ChangeLabSheet,
  remake: RemakeSheet,
  print: PrintSheet,
};

function hasTypedText(values) {
  return Boolean(values?.reason || values?.shippingNote);
}

/**
 * Returns {openSheet(name), sheet}. A sheet calls onDismiss(values) to get them back as unsentValues when it reopens,
 * or onClose() to keep nothing. Leaving the case with unsent text asks first.
 */
export function useCaseSheet(labCase, queries) {
  const {role} = useAccount();
  const [sheetName, setSheetName] = useState(null);
  const [unsentValuesByName, setUnsentValuesByName] = useState({});
  const hasUnsentText = getActionNames(role, labCase).some(name => hasTypedText(unsentValuesByName[name]));
  const {discardSheet} = useDiscardGuard(hasUnsentText);

  function closeSheet(unsentValues) {
    setUnsentValuesByName(valuesByName => ({...valuesByName, [sheetName]: unsentValues}));
    // A dismissed sheet's request can succeed after another sheet has opened.
    setSheetName(currentName => (currentName === sheetName ? null : currentName));
  }

  const ActionSheet = SHEETS_BY_NAME[sheetName];
  const actionSheet = ActionSheet && (
    <ActionSheet
      labCase={labCase}
      queries={queries}
      unsentValues={unsentValuesByName[sheetName]}
      onDismiss={closeSheet}
      onClose={() => closeSheet()}
    />
  );
  return {openSheet: setSheetName, sheet: actionSheet ?? discardSheet};
}
