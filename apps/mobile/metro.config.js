const { getDefaultConfig } = require('expo/metro-config');
const { iconNamesInUse } = require('./bundling/icon-names');
const { routesInTwoParts } = require('./bundling/route-parts');
const { standIn } = require('./bundling/stand-in');
const { recentZoneRules } = require('./bundling/zone-rules');

const config = getDefaultConfig(__dirname);

// These keep the web app's first load small. Phones and the development server get the whole modules.
const standIns = [
  [/expo-router\/_ctx\.web\.js$/, routesInTwoParts()],
  [/glyphmaps\/MaterialCommunityIcons\.json$/, iconNamesInUse()],
  [/moment-timezone\/data\/packed\/latest\.json$/, recentZoneRules()],
  // English is imported by its own path.
  [/zod\/v4\/locales\/index\.c?js$/, standIn('no-locales.js', 'export {};')],
];

config.resolver.resolveRequest = (context, request, platform) => {
  const resolved = context.resolveRequest(context, request, platform);
  if (platform !== 'web' || context.dev || resolved.type !== 'sourceFile') return resolved;
  const [, filePath] = standIns.find(([whole]) => whole.test(resolved.filePath.replaceAll('\\', '/'))) ?? [];
  return filePath ? { type: 'sourceFile', filePath } : resolved;
};

module.exports = config;
