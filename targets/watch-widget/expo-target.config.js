/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = config => ({
  type: 'watch-widget',
  name: 'SplitlineWidget',
  displayName: config.name,
  // An extension's identifier must extend that of the app that embeds it.
  bundleIdentifier: '.watch.widget',
  deploymentTarget: '11.0',
  colors: { $accent: '#9DEC2C', $widgetBackground: '#1A2E05' },
  frameworks: ['AppIntents'],
  entitlements: {
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  },
});
