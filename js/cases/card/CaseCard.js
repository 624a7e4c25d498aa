import {memo} from 'react';
import {View} from 'react-native';
import {createUseStyles} from '../../theme/createUseStyles';
import {Card} from '../../ui/Card';
import {arePropsDeepEqual} from '../../utilities/arePropsDeepEqual';
import {getDraftState} from '../draftState';
import {CaseSummary} from './CaseSummary';
import {DraftNotice} from './DraftNotice';

function CaseCardContent({labCase, today, isSelected, isPatientHidden, renderActions, onPress}) {
  const styles = useStyles();
  const hasDraftNotice = labCase.status === 'draft' && getDraftState(labCase) !== 'draft';
  const footer = hasDraftNotice ? <DraftNotice key={labCase.id} draft={labCase} /> : renderActions?.(labCase);
  return (
    <Card gap={0} style={[styles.card, isSelected && styles.selected]}>
      <CaseSummary
        labCase={labCase}
        today={today}
        isPatientHidden={isPatientHidden}
        aria-current={isSelected}
        onPress={() => onPress(labCase)}
      />
      {footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

/** isPatientHidden titles the card with its item. renderActions(labCase) may return controls to show under the summary. */
export const CaseCard = memo(CaseCardContent, arePropsDeepEqual);

const useStyles = createUseStyles(({colors}) => ({
  card: {padding: 0},
  selected: {boxShadow: `inset 0 0 0 2px ${colors.primary}`},
  footer: {marginTop: -2, paddingHorizontal: 12, paddingBottom: 12},
}));
