import {memo} from 'react';
import {useFormatters, useStrings} from '../../../strings/LocalizationProvider';
import {useMinTextWidthStyle} from '../../../theme/useMinTextWidthStyle';
import {LabeledValue} from '../../../ui/LabeledValue';
import {Row} from '../../../ui/Layout';
import {Pill} from '../../../ui/Pill';
import {countDaysUntilDue, isOverdue} from '../../dueDates';
import {useGetLabToday} from '../../useGetLabToday';

function CaseDate({label, date, color}) {
  const {formatDate} = useFormatters();
  const style = useMinTextWidthStyle(120);
  return date && <LabeledValue label={label} value={formatDate(date)} variant="subtitle" color={color} style={style} />;
}

export const CaseDates = memo(function CaseDates({labCase}) {
  const strings = useStrings();
  const getLabToday = useGetLabToday();
  const today = getLabToday(labCase);
  return (
    <Row isWrapping>
      <CaseDate label={strings.caseDetail.dueDate} date={labCase.dueDate} />
      <CaseDate label={strings.caseDetail.proposedDueDate} date={labCase.proposedDueDate} color="warning" />
      <CaseDate label={strings.caseDetail.shippedDate} date={labCase.completedAt} color="success" />
      {isOverdue(labCase, today) && (
        <Pill
          tone="danger"
          icon="alert-circle-outline"
          label={strings.cases.overdue(-countDaysUntilDue(labCase, today))}
        />
      )}
    </Row>
  );
});
