import {getSearchPrefixes} from '../../../functions/domain/search.js';
import {getLinesTeeth} from '../../../functions/domain/teeth.js';
import {buildPrescriptionPhotos} from './planPhotos.mjs';

function buildDraftLine({item, ...line}, index) {
  return {
    id: `line-${index}`,
    groupKind: 'single',
    ponticTeeth: [],
    serviceItemId: item?.id ?? null,
    itemName: item?.name ?? '',
    materialDetail: '',
    shade: '',
    quantity: null,
    details: {},
    ...line,
  };
}

/** draftPlan is a case plan with savedAt in place of sentAt and events. Its lines may lack an item or a shade. */
export function buildDraftDocument(draftPlan) {
  const {caseId, dentist, lab, patient, lines, savedAt, notes = '', dueDate = null} = draftPlan;
  const draft = {
    id: caseId,
    status: 'draft',
    practiceId: dentist.organization.id,
    dentistId: dentist.userId,
    labId: lab.id,
    labName: lab.name,
    patientId: patient.id,
    patientName: patient.fullName,
    teeth: getLinesTeeth(lines),
    draftLines: lines.map(buildDraftLine),
    draftPhotos: buildPrescriptionPhotos(draftPlan, savedAt),
    notes,
    dueDate,
    enclosures: [],
    scanReference: '',
    disinfected: false,
    remakeOf: null,
    searchPrefixes: getSearchPrefixes(`${patient.fullName} ${lab.name}`),
    createdAt: savedAt,
    updatedAt: savedAt,
  };
  return ['cases', draft];
}
