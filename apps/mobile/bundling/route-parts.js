// With a chunk for each route, Expo moves whatever two routes share into one script that loads before the
// first screen, and most of the app is shared. So the routes come in two parts: the first screens, and the rest.
const path = require('node:path');
const { appRoot, sourcesUnder, standIn } = require('./stand-in');

const FIRST_SCREENS = /(^|\/)_layout\.tsx$|^\(app\)\/\(tabs\)\/index\.tsx$|^\(auth\)\/sign-in\.tsx$/;

const loaders = (routes) =>
  `{${routes.map((route) => `${JSON.stringify(`./${route}`)}: () => require(${JSON.stringify(`../../src/app/${route}`)})`)}}`;

/** Stands in for Expo Router's context module, whose async routes accept a module or a promise of one. */
function routesInTwoParts() {
  const routes = sourcesUnder(path.join(appRoot, 'src/app'));
  standIn(
    'later-routes.js',
    `export default ${loaders(routes.filter((route) => !FIRST_SCREENS.test(route)))};`,
  );
  return standIn(
    'routes.js',
    `import { loadSoon } from '../../src/components/load-soon';
const loaded = ${loaders(routes.filter((route) => FIRST_SCREENS.test(route)))};
const loadRest = () => import('./later-routes').then((rest) => Object.assign(loaded, rest.default));
loadSoon(loadRest);
export const ctx = (key) => (key in loaded ? loaded[key]() : loadRest().then(() => loaded[key]()));
ctx.keys = () => ${JSON.stringify(routes.map((route) => `./${route}`))};`,
  );
}

module.exports = { routesInTwoParts };
