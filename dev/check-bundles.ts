import { join } from 'node:path';

import { inspectBundle } from './bundle-inspection';
import { PROJECT_ROOTS, runExpo } from './expo-cli';
import { EXAMPLE_ENVIRONMENT } from './server-environment';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist/native';

const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
const exportArgs = [...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
const environment = { EXPO_PUBLIC_API_URL: EXAMPLE_ENVIRONMENT.PUBLIC_URL };
for (const projectRoot of Object.values(PROJECT_ROOTS)) {
  await runExpo(projectRoot, ['export', ...exportArgs], environment);
}

for (const platform of PLATFORMS) {
  const productionDirectory = join(PROJECT_ROOTS.production, OUTPUT_DIRECTORY);
  const { byteCount, faults } = await inspectBundle(productionDirectory, platform);
  console.log(`production ${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`);
  for (const fault of faults) {
    console.error(`production ${platform}: ${fault}`);
    process.exitCode = 1;
  }
}
