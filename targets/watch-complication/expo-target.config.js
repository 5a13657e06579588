// apple-targets embeds this target in the watch app only if its directory sorts after `watch`.

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'VowfireComplication',
  displayName: config.name,
  bundleIdentifier: '.watch.complication',
  deploymentTarget: '10.0',
  entitlements: {
    'com.apple.security.application-groups':
      config.ios.entitlements['com.apple.security.application-groups'],
  },
});
