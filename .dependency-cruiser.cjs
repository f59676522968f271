const APP = '^apps/mobile/';
const TESTS = '\\.(test|spec)\\.|/test/';
const PARTS = 'components/(ui|forms|layout|data)/';
/** What of `lib` belongs to no subject. */
const COMMON = 'lib/(db/|device|feedback/|hooks/|navigation/|queries|settings/general|theme/)';

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { pathNot: TESTS, ...from },
  to,
});

module.exports = {
  forbidden: [
    forbid('no-circles', {}, { circular: true }),
    forbid('lib-draws-nothing', { path: `${APP}lib/` }, { path: `${APP}(app|components)/` }),
    forbid('components-know-no-screen', { path: `${APP}components/` }, { path: `${APP}app/` }),
    forbid(
      'parts-know-no-subject',
      { path: APP + PARTS },
      { path: APP, pathNot: `${APP}(${PARTS}|${COMMON})` },
    ),
  ],
  options: {
    includeOnly: '^(apps|packages|tools|e2e)/',
    exclude: '/(node_modules|dist|generated|android|ios|test-results)/',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'packages/config/tsconfig/imports.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
    skipAnalysisNotInRules: true,
  },
};
