/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = config => ({
  type: 'watch',
  name: 'SplitlineWatch',
  displayName: config.name,
  bundleIdentifier: '.watch',
  deploymentTarget: '11.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#9DEC2C' },
  frameworks: ['AVFoundation', 'HealthKit', 'SwiftUI', 'WatchConnectivity', 'WidgetKit'],
  entitlements: {
    'com.apple.developer.healthkit': true,
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  },
});
