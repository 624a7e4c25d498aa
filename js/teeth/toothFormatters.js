import {
  formatTooth,
  getToothArch,
  getToothQuadrant,
  isPrimaryTooth,
  splitIntoSpans,
} from '../../functions/domain/teeth';
import {getToothType} from './toothTypes';

const MIN_RANGE_LENGTH = 3;

/**
 * Orders span, given in chart order, as notation writes it. Universal numbers ascend. FDI and Palmer count away from
 * the midline within a quadrant (14–16), and keep chart order across it (43–33).
 */
function orderSpan(span, notation) {
  const isReversed =
    notation === 'universal' ? getToothArch(span[0]) === 'lower' : getToothQuadrant(span.at(-1)).endsWith('Right');
  return isReversed ? [...span].reverse() : span;
}

/** Creates the formatters of FDI tooth numbers for notation, in the language of strings. */
export function createToothFormatters(notation, strings) {
  const notationName = strings.teeth.notations[notation];

  // Two adjacent teeth are listed, because "11–21" can be misread as a numeric range.
  function formatSpans(teeth, formatMember, formatRange) {
    return splitIntoSpans(teeth)
      .map(span => orderSpan(span, notation).map(formatMember))
      .flatMap(texts => (texts.length < MIN_RANGE_LENGTH ? texts : formatRange(texts[0], texts.at(-1))))
      .join(', ');
  }

  function formatToothNumbers(teeth) {
    return formatSpans(
      teeth,
      toothNumber => formatTooth(toothNumber, notation),
      (firstNumber, lastNumber) => `${firstNumber}–${lastNumber}`,
    );
  }

  function formatToothName(toothNumber) {
    const {types, quadrants, primaryToothName, permanentToothName} = strings.teeth;
    const formatName = isPrimaryTooth(toothNumber) ? primaryToothName : permanentToothName;
    return formatName(types[getToothType(toothNumber)], quadrants[getToothQuadrant(toothNumber)]);
  }

  function formatGroupTitle({groupKind, teeth}) {
    if (groupKind === 'arch') {
      const arches = [...new Set(teeth.map(getToothArch))];
      return strings.teeth.archTitles[arches.length === 1 ? arches[0] : 'both'];
    }
    const numbers = formatToothNumbers(teeth);
    return groupKind === 'bridge'
      ? strings.teeth.bridgeTitle(numbers)
      : strings.teeth.teethTitle(teeth.length, numbers);
  }

  return {
    notation,
    notationName,
    formatToothNumbers,
    formatGroupTitle,
    formatTeeth: teeth => (teeth.length > 0 ? `${notationName} ${formatToothNumbers(teeth)}` : ''),
    formatTeethInWords: teeth => formatSpans(teeth, formatToothName, strings.teeth.spanName),
  };
}
