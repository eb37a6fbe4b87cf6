// The config of the dev Expo root: the app's own, with asset paths that resolve from dev/.
const { expo } = require('@loafbook/mobile/app.json');

const config = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../mobile/assets/'));

module.exports = {
  ...config,
  // It installs beside a release build, because replacing one would delete its unsent records.
  name: `${config.name} Dev`,
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
  // The routes are in mobile/, which generates their types.
  experiments: { ...config.experiments, typedRoutes: false },
};
