const {readdirSync, readFileSync} = require('fs');
const path = require('path');
const glyphMap = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');

const SOURCE_DIRECTORIES = ['js', 'src'];
const STRING_LITERAL_PATTERN = /(?<=['"])[a-z\d-]+(?=['"])/g;

function readStringLiterals(directory) {
  return readdirSync(directory, {recursive: true})
    .filter(filePath => filePath.endsWith('.js') && !filePath.includes('__tests__'))
    .flatMap(filePath => readFileSync(path.join(directory, filePath), 'utf8').match(STRING_LITERAL_PATTERN) ?? []);
}

/** Returns the code point of every icon whose name is a string literal in the app's source. */
exports.findUsedGlyphs = loaderContext => {
  const directories = SOURCE_DIRECTORIES.map(directory => path.join(loaderContext.rootContext, directory));
  directories.forEach(directory => loaderContext.addContextDependency(directory));
  const literals = new Set(directories.flatMap(readStringLiterals));
  return Object.fromEntries(Object.entries(glyphMap).filter(([iconName]) => literals.has(iconName)));
};
