// `npm run check:bundles -w dev`. The bundles must have been built with source maps.
import path from 'node:path';

import { runCommand } from '@loafbook/server/runCommand';

import { checkBundle, type Bundle } from './checkBundle';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const NATIVE_SCRIPTS_DIRECTORY = 'mobile/.expo/native-export/_expo/static/js';

const BUNDLES: Record<string, Bundle> = {
  server: { directory: 'server/dist', entryModule: 'server/src/main.ts' },
  web: { directory: 'mobile/dist/_expo/static/js/web', entryModule: 'mobile/index.ts' },
  android: { directory: `${NATIVE_SCRIPTS_DIRECTORY}/android`, entryModule: 'mobile/index.ts' },
  ios: { directory: `${NATIVE_SCRIPTS_DIRECTORY}/ios`, entryModule: 'mobile/index.ts' },
};

runCommand(async () => {
  for (const [name, bundle] of Object.entries(BUNDLES)) {
    const moduleCount = checkBundle(bundle, PROJECT_ROOT);
    console.log(`${name}: ${moduleCount} modules, none from dev/, test/ or bench/`);
  }
});
