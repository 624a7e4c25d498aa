const subsetFont = require('subset-font');
const {findUsedGlyphs} = require('./findUsedGlyphs');

module.exports = function subsetIconFont(fontBuffer) {
  const characters = String.fromCodePoint(...Object.values(findUsedGlyphs(this)));
  return subsetFont(fontBuffer, characters, {targetFormat: 'woff2'});
};

module.exports.raw = true;
