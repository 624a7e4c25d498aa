const subsetFont = require('subset-font');

// The range of js/theme/typography.js.
const WEIGHT_RANGE = {min: 400, max: 700};

module.exports = function removeUnusedWeights(fontBuffer) {
  return subsetFont(fontBuffer, null, {
    targetFormat: 'woff2',
    keepAllGlyphs: true,
    variationAxes: {wght: WEIGHT_RANGE},
  });
};

module.exports.raw = true;
