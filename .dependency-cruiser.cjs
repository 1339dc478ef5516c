// Imports go one way: domain ← contract ← app, server ← testkit; and in the app, routes → areas → shared folders.
const TEST = '\\.test\\.tsx?$|/testing/';
const APP = '^apps/mobile/src/';
const SHARED = '(api|authorization|components|media|navigation|offline|session|theme)/';

const forbid = (name, from, to) => ({ name, severity: 'error', from: { pathNot: TEST, ...from }, to });

module.exports = {
  forbidden: [
    forbid(
      'domain-stands-alone',
      { path: '^packages/domain/' },
      { path: '^(apps|packages/(contract|testkit))/' },
    ),
    forbid('domain-is-pure', { path: '^packages/(domain|contract)/' }, { dependencyTypes: ['core'] }),
    forbid(
      'contract-knows-only-domain',
      { path: '^packages/contract/' },
      { path: '^(apps|packages/testkit)/' },
    ),
    forbid('app-knows-no-server', { path: APP }, { path: '^(apps/server|packages/testkit)/' }),
    forbid('server-knows-no-app', { path: '^apps/server/' }, { path: '^(apps/mobile|packages/testkit)/' }),
    forbid('nothing-imports-routes', { path: `${APP}(?!app/)` }, { path: `${APP}app/` }),
    forbid('shared-folders-know-no-area', { path: APP + SHARED }, { path: `${APP}(?!${SHARED})` }),
    forbid('screens-use-hooks', { path: `${APP}.*/screens/` }, { path: `${APP}api/client` }),
    forbid('no-cycles', {}, { circular: true }),
    forbid('no-missing-modules', {}, { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(dist|\\.expo)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
