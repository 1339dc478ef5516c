const { getDefaultConfig } = require('expo/metro-config');
const { smallIconSet } = require('./bundling/icon-set');
const { routesInTwoParts } = require('./bundling/route-parts');
const { standIn } = require('./bundling/stand-in');
const { recentZoneRules } = require('./bundling/zone-rules');

async function configure() {
  const config = getDefaultConfig(__dirname);
  const icons = await smallIconSet();
  const source = (filePath) => ({ type: 'sourceFile', filePath });

  // These keep the web app's first load small. Phones and the development server get the whole files.
  const standIns = [
    [/expo-router\/_ctx\.web\.js$/, source(routesInTwoParts())],
    [/glyphmaps\/MaterialCommunityIcons\.json$/, source(icons.names)],
    [/Fonts\/MaterialCommunityIcons\.ttf$/, { type: 'assetFiles', filePaths: [icons.font] }],
    [/moment-timezone\/data\/packed\/latest\.json$/, source(recentZoneRules())],
    // English is imported by its own path.
    [/zod\/v4\/locales\/index\.c?js$/, source(standIn('no-locales.js', 'export {};'))],
  ];

  config.resolver.resolveRequest = (context, request, platform) => {
    const resolved = context.resolveRequest(context, request, platform);
    if (platform !== 'web' || context.dev) return resolved;
    const file = (resolved.filePath ?? resolved.filePaths?.[0] ?? '').replaceAll('\\', '/');
    return standIns.find(([whole]) => whole.test(file))?.[1] ?? resolved;
  };
  return config;
}

module.exports = configure();
