import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../ui/Card';
import {SelectionOutline} from '../../ui/SelectionOutline';
import {arePropsDeepEqual} from '../../utilities/arePropsDeepEqual';
import {getDraftState} from '../draftState';
import {CaseSummary} from './CaseSummary';
import {DraftNotice} from './DraftNotice';

function CaseCardContent({labCase, today, isSelected, isPatientHidden, renderActions, onPress}) {
  const hasDraftNotice = labCase.status === 'draft' && getDraftState(labCase) !== 'draft';
  const footer = hasDraftNotice ? <DraftNotice key={labCase.id} draft={labCase} /> : renderActions?.(labCase);
  return (
    <Card gap={0} style={styles.card}>
      <CaseSummary
        labCase={labCase}
        today={today}
        isPatientHidden={isPatientHidden}
        aria-current={isSelected}
        onPress={() => onPress(labCase)}
      />
      {footer && <View style={styles.footer}>{footer}</View>}
      {isSelected && <SelectionOutline />}
    </Card>
  );
}

/** isPatientHidden titles the card with its item. renderActions(labCase) may return controls to show under the summary. */
export const CaseCard = memo(CaseCardContent, arePropsDeepEqual);

const styles = StyleSheet.create({
  card: {padding: 0},
  footer: {marginTop: -2, paddingHorizontal: 12, paddingBottom: 12},
});
