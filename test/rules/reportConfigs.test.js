import {setDoc} from 'firebase/firestore';
import {REPORT_SECTIONS} from '../../functions/domain/reports';
import {DOCUMENTS} from './support/documents';
import {buildBooleanRows, buildForbiddenRows, buildSubsetRows, omitField} from './support/fieldRows';
import {getOutcome} from './support/requests';
import {setUpRulesProject} from './support/rulesProject';

const PATH = 'reportConfigs/lab';
const CONFIG = DOCUMENTS[PATH];

const {getReference} = setUpRulesProject('demo-rules-report-configs');

function saveConfig(fields) {
  return getOutcome(setDoc(getReference('labOwner', PATH), fields));
}

it.each([
  ...buildSubsetRows('sections', REPORT_SECTIONS),
  ...buildBooleanRows('employeeVisible'),
  ...buildForbiddenRows({labId: 'otherLab', extra: 1}),
])('$title is $expected', async ({changes, expected}) => {
  expect(await saveConfig({...CONFIG, ...changes})).toBe(expected);
});

it.each(Object.keys(CONFIG))('omitting %s is denied', async field => {
  expect(await saveConfig(omitField(CONFIG, field))).toBe('denied');
});
