const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    rule('product-needs-no-tooling', { path: '^(apps|packages)/' }, { path: '^(dev|test|bench)/' }),
    rule('dev-needs-no-tests', { path: '^dev/' }, { path: '^(test|bench)/' }),
    rule('packages-know-no-app', { path: '^packages/' }, { path: '^apps/' }),
    rule('core-stands-alone', { path: '^packages/core/' }, { path: '^packages/(?!core/)' }),
    rule('contract-knows-no-maps', { path: '^packages/contract/' }, { path: '^packages/maps/' }),
    rule(
      'shared-code-does-no-io',
      { path: '^packages/(core|contract)/src/' },
      { dependencyTypes: ['core'] },
    ),
    rule(
      'phone-knows-no-server',
      { path: '^apps/mobile/' },
      { path: '^(apps/server|packages/maps)/' },
    ),
    rule('server-knows-no-phone', { path: '^apps/server/' }, { path: '^apps/mobile/' }),
    rule(
      'server-features-meet-at-services',
      { path: '^apps/server/features/([^/]+)/' },
      { path: '^apps/server/features/', pathNot: ['^apps/server/features/$1/', '/service\\.ts$'] },
    ),
    rule(
      'phone-features-meet-at-their-index',
      { path: '^apps/mobile/features/([^/]+)/' },
      {
        path: '^apps/mobile/features/',
        pathNot: ['^apps/mobile/features/$1/', '^apps/mobile/features/[^/]+/index\\.ts$'],
      },
    ),
    rule(
      'ui-knows-no-feature',
      { path: '^apps/mobile/ui/' },
      { path: '^apps/mobile/(features|routes|runtime|device)/' },
    ),
    rule(
      'runtime-needs-no-screen',
      { path: '^apps/mobile/runtime/' },
      { path: '^apps/mobile/(features|routes|ui)/' },
    ),
    rule(
      'device-knows-no-feature',
      { path: '^apps/mobile/device/' },
      { path: '^apps/mobile/(features|routes|runtime)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(?!node_modules/).*/(dist|\\.expo|\\.cache)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
