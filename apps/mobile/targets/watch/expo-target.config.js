/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (appConfig) => ({
  type: 'watch',
  name: 'GolfWatch',
  displayName: appConfig.name,
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#C9F158' },
  frameworks: ['WatchConnectivity'],
});
