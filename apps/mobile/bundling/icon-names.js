const { readFileSync } = require('node:fs');
const path = require('node:path');
const glyphs = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json');
const { appRoot, sourcesUnder, standIn } = require('./stand-in');

/** Of the font's 7,000 names, those that occur as a word in the source. So write icon names out whole. */
function iconNamesInUse() {
  const words = new Set(
    ['src', '../../packages/domain/src']
      .map((folder) => path.join(appRoot, folder))
      .flatMap((folder) => sourcesUnder(folder).map((name) => readFileSync(path.join(folder, name), 'utf8')))
      .flatMap((source) => source.match(/[a-z\d][a-z\d-]*/g) ?? []),
  );
  const used = Object.entries(glyphs).filter(([name]) => words.has(name));
  return standIn('icon-names.json', JSON.stringify(Object.fromEntries(used)));
}

module.exports = { iconNamesInUse };
