import {ALL_TEETH, getFullArchTeeth} from '../../../functions/domain/teeth';
import {createLocalization, LANGUAGES} from '../../strings/localization';
import {createToothFormatters} from '../toothFormatters';

function createFormatters(notation, language = 'en') {
  return createToothFormatters(notation, createLocalization(language).strings);
}

it.each([
  ['fdi', [36, 14, 15, 16], 'FDI 14–16, 36'],
  ['fdi', [11, 12, 21, 22], 'FDI 12–22'],
  ['fdi', [31, 32, 33, 41, 42, 43], 'FDI 43–33'],
  ['fdi', [46, 45, 44], 'FDI 44–46'],
  ['fdi', [11, 21], 'FDI 11, 21'],
  ['fdi', [17, 18, 21], 'FDI 17, 18, 21'],
  ['fdi', [27, 28, 48], 'FDI 27, 28, 48'],
  ['fdi', [16, 55, 54, 53], 'FDI 16, 53–55'],
  ['fdi', [], ''],
  ['universal', [26], 'Universal 14'],
  ['universal', [14, 15, 16, 36], 'Universal 3–5, 19'],
  ['universal', [31, 32, 33, 41, 42, 43], 'Universal 22–27'],
  ['universal', [73, 74, 75], 'Universal K–M'],
  ['palmer', [14, 15, 16, 36], 'Palmer UR4–UR6, LL6'],
  ['palmer', [11, 12, 21, 22], 'Palmer UR2–UL2'],
])('formats %s teeth %j as "%s"', (notation, teeth, expectedText) => {
  expect(createFormatters(notation).formatTeeth(teeth)).toBe(expectedText);
});

it.each([
  ['Tooth 36', 'single', [36]],
  ['Teeth 11, 23', 'single', [11, 23]],
  ['Bridge 14–16', 'bridge', [16, 15, 14]],
  ['Upper arch', 'arch', getFullArchTeeth('upper')],
  ['Lower arch', 'arch', getFullArchTeeth('lower')],
  ['Both arches', 'arch', [...getFullArchTeeth('upper'), ...getFullArchTeeth('lower')]],
])('titles a group "%s"', (expectedTitle, groupKind, teeth) => {
  expect(createFormatters('fdi').formatGroupTitle({groupKind, teeth})).toBe(expectedTitle);
});

it.each([
  ['en', [36], 'lower left first molar'],
  ['en', [15], 'upper right second premolar'],
  ['en', [55], 'upper right primary second molar'],
  ['en', [16, 15, 14], 'upper right first premolar to upper right first molar'],
  ['fr', [36], 'première molaire inférieure gauche'],
  ['fr', [51], 'incisive centrale temporaire supérieure droite'],
  ['es', [48], 'tercer molar inferior derecho'],
  ['es', [64], 'primer molar temporal superior izquierdo'],
])('names in %s teeth %j "%s"', (language, teeth, expectedText) => {
  expect(createFormatters('fdi', language).formatTeethInWords(teeth)).toBe(expectedText);
});

it.each(LANGUAGES)('gives each of the 52 teeth its own name in %s', language => {
  const {formatTeethInWords} = createFormatters('fdi', language);

  const names = ALL_TEETH.map(toothNumber => formatTeethInWords([toothNumber]));

  expect(new Set(names).size).toBe(52);
});
