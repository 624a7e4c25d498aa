import {setDoc} from 'firebase/firestore';
import {DETAIL_OPTIONS, SHADE_FIELDS} from '../../functions/domain/designDetails';
import {MAX_MATERIAL_DETAIL_LENGTH, MAX_NAME_LENGTH} from '../../functions/domain/limits';
import {DOCUMENTS} from './support/documents';
import {
  buildEnumRows,
  buildForbiddenRows,
  buildIdRows,
  buildRequiredTextRows,
  buildTextRows,
  buildTimestampRows,
  omitField,
} from './support/fieldRows';
import {getOutcome} from './support/requests';
import {setUpRulesProject} from './support/rulesProject';

const PATH = 'users/dentist/templates/template';
const TEMPLATE = DOCUMENTS[PATH];

const {getReference} = setUpRulesProject('demo-rules-templates');

function saveTemplate(fields) {
  return getOutcome(setDoc(getReference('dentist', PATH), fields));
}

it.each([
  ...buildRequiredTextRows('name', MAX_NAME_LENGTH),
  ...buildIdRows('labId'),
  ...buildIdRows('serviceItemId'),
  ...buildTextRows('materialDetail', MAX_MATERIAL_DETAIL_LENGTH),
  ...buildTimestampRows('createdAt'),
  ...buildForbiddenRows({details: 'chamfer', shade: 'A2'}),
])('$title is $expected', async ({changes, expected}) => {
  expect(await saveTemplate({...TEMPLATE, ...changes})).toBe(expected);
});

it.each([
  ...Object.entries(DETAIL_OPTIONS).flatMap(([field, values]) => buildEnumRows(field, values)),
  ...buildTextRows('implantSystem', MAX_NAME_LENGTH),
  ...buildTextRows('implantPlatform', MAX_NAME_LENGTH),
  ...SHADE_FIELDS.flatMap(field => buildForbiddenRows({[field]: 'A2'})),
])('the design detail $title is $expected', async ({changes, expected}) => {
  expect(await saveTemplate({...TEMPLATE, details: changes})).toBe(expected);
});

it.each(Object.keys(TEMPLATE))('omitting %s is denied', async field => {
  expect(await saveTemplate(omitField(TEMPLATE, field))).toBe('denied');
});
