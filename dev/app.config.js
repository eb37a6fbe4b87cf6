// The config of the dev Expo root: the app's own, with asset paths that resolve from dev/.
const { expo } = require('@loafbook/mobile/app.json');

const config = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../mobile/assets/'));

// The routes are in mobile/, which generates their types.
module.exports = { ...config, experiments: { ...config.experiments, typedRoutes: false } };
