const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (appConfig) => ({
  type: 'widget',
  name: 'DayhueWidget',
  displayName: appConfig.name,
  // Interactive widgets require iOS 17.
  deploymentTarget: '17.0',
  frameworks: ['UserNotifications'],
  entitlements: { [APP_GROUPS_KEY]: appConfig.ios.entitlements[APP_GROUPS_KEY] },
});
