import {describeChange} from '../../../restorations/describeLine';
import {joinDetails} from '../../../utilities/joinDetails';

function formatChange(change, strings) {
  const {label, oldValue, newValue} = describeChange(change, strings);
  return strings.restorations.detailSummary(label, `${oldValue} → ${newValue}`);
}

/** Returns the texts {restoration, changes, acknowledgement}, where changes has one entry for each amended field. */
export function describeAmendment({itemName, teeth, changes, acknowledgedByName}, strings, {formatTeeth}) {
  const {acknowledgedBy, notAcknowledged} = strings.caseDetail.amendment;
  return {
    restoration: joinDetails(itemName, formatTeeth(teeth)),
    changes: changes.map(change => formatChange(change, strings)),
    acknowledgement: acknowledgedByName ? acknowledgedBy(acknowledgedByName) : notAcknowledged,
  };
}
