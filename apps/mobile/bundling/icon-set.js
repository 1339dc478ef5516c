const { readFileSync } = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');
const { appRoot, sourcesUnder, standIn } = require('./stand-in');

const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const glyphs = require(`${ICON_SET}/glyphmaps/MaterialCommunityIcons.json`);

/** Of the font's 7,000 names, those that occur as a word in the source. So write icon names out whole. */
function iconsInUse() {
  const words = new Set(
    ['src', '../../packages/domain/src']
      .map((folder) => path.join(appRoot, folder))
      .flatMap((folder) => sourcesUnder(folder).map((name) => readFileSync(path.join(folder, name), 'utf8')))
      .flatMap((source) => source.match(/[a-z\d][a-z\d-]*/g) ?? []),
  );
  return Object.fromEntries(Object.entries(glyphs).filter(([name]) => words.has(name)));
}

/** The name table and the font, cut down to the icons in use. */
async function smallIconSet() {
  const used = iconsInUse();
  const wholeFont = readFileSync(require.resolve(`${ICON_SET}/Fonts/MaterialCommunityIcons.ttf`));
  const font = await subsetFont(wholeFont, String.fromCodePoint(...Object.values(used)), {
    targetFormat: 'sfnt',
  });
  return { names: standIn('icon-names.json', JSON.stringify(used)), font: standIn('icons.ttf', font) };
}

module.exports = { smallIconSet };
