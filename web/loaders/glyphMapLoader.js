const {findUsedGlyphs} = require('./findUsedGlyphs');

module.exports = function subsetGlyphMap() {
  return JSON.stringify(findUsedGlyphs(this));
};
