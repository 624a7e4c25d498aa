import {createFaker} from '../generators/createFaker.mjs';
import {generateHistory} from '../generators/generateHistory.mjs';
import {generatePatients} from '../generators/generatePatients.mjs';
import {ATELIER_ITEMS, NORTHLIGHT_ITEMS, SERVICE_ITEMS, SUMMIT_ITEMS} from './catalogues.mjs';
import {CLOSED_CASES} from './closedCases.mjs';
import {DRAFTS} from './drafts.mjs';
import {EXTRA_DOCUMENTS} from './extraDocuments.mjs';
import {HARBOUR_PATIENTS} from './harbourPatients.mjs';
import {
  ADA,
  CAMILLE,
  INES,
  KENJI,
  LAPSED_DAY_COUNT,
  LAPSED_DENTIST,
  LAPSED_LAB_OWNER,
  LEILA,
  MEMBERS,
  THEO,
  TOMAS,
} from './members.mjs';
import {PRODUCTION_CASES} from './productionCases.mjs';
import {SENT_CASES} from './sentCases.mjs';

const RANDOM_SEED = 32;
const PATIENT_COUNTS = [
  [ADA, 60],
  [TOMAS, 45],
  [LEILA, 30],
  [LAPSED_DENTIST, 12],
];
const NORTHLIGHT = {labOwner: KENJI, employees: [INES, THEO], catalogue: NORTHLIGHT_ITEMS};
const ATELIER = {labOwner: CAMILLE, catalogue: ATELIER_ITEMS};
const SUMMIT = {labOwner: LAPSED_LAB_OWNER, catalogue: SUMMIT_ITEMS};
const HISTORIES = [
  {...NORTHLIGHT, dentists: [ADA], closedCaseCount: 130, openCaseCount: 0},
  {...NORTHLIGHT, dentists: [TOMAS, LEILA], closedCaseCount: 170, openCaseCount: 5},
  {...NORTHLIGHT, dentists: [LAPSED_DENTIST], closedCaseCount: 20, openCaseCount: 2, idleDayCount: LAPSED_DAY_COUNT},
  {...ATELIER, dentists: [ADA, LEILA], closedCaseCount: 30, openCaseCount: 0},
  {...SUMMIT, dentists: [TOMAS, LEILA], closedCaseCount: 70, openCaseCount: 3, idleDayCount: LAPSED_DAY_COUNT},
];

function addDefaultParties(plan) {
  return {dentist: ADA, lab: KENJI.organization, ...plan};
}

function generateLabHistory(faker, patients, {catalogue, ...options}) {
  const practiceIds = options.dentists.map(dentist => dentist.organization.id);
  return generateHistory(faker, {
    ...options,
    // The generator puts every denture on a full arch, which does not suit a partial.
    serviceItems: Object.values(catalogue).filter(item => item !== catalogue.metalPartial),
    patients: patients.filter(patient => practiceIds.includes(patient.practiceId)),
  });
}

/** Builds the input of writeBusiness: one written case for each state of the app, and a generated year around them. */
export function buildDemoBusiness() {
  const faker = createFaker(RANDOM_SEED);
  const writtenPlans = [...SENT_CASES, ...PRODUCTION_CASES, ...CLOSED_CASES].map(addDefaultParties);
  const writtenPatients = new Set([...Object.values(HARBOUR_PATIENTS), ...writtenPlans.map(plan => plan.patient)]);
  const generatedPatients = PATIENT_COUNTS.flatMap(([dentist, count]) => generatePatients(faker, dentist, count));
  const generatedPlans = HISTORIES.flatMap(history => generateLabHistory(faker, generatedPatients, history));
  return {
    members: MEMBERS,
    serviceItems: SERVICE_ITEMS,
    patients: [...writtenPatients, ...generatedPatients],
    casePlans: [...writtenPlans, ...generatedPlans],
    draftPlans: DRAFTS.map(addDefaultParties),
    extraDocuments: EXTRA_DOCUMENTS,
  };
}
