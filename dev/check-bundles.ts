import { join } from 'node:path';

import { inspectBundle, listBundleFaults } from './bundle-inspection';
import { exportProject, PROJECT_ROOTS } from './expo-cli';
import { EXAMPLE_ENVIRONMENT } from './server-environment';

const PLATFORMS = ['ios', 'android'];

for (const entry of ['production', 'development'] as const) {
  const outputDirectory = join(PROJECT_ROOTS[entry], 'dist/native');
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await exportProject(
    PROJECT_ROOTS[entry],
    [...platformArgs, '--source-maps', '--output-dir', outputDirectory],
    { EXPO_PUBLIC_API_URL: EXAMPLE_ENVIRONMENT.PUBLIC_URL },
  );

  for (const platform of PLATFORMS) {
    const report = await inspectBundle(outputDirectory, platform);
    console.log(
      `${entry} ${platform}: ${(report.byteCount / 1e6).toFixed(2)} MB of Hermes bytecode, ` +
        `${report.developmentSources.length} modules from dev/`,
    );
    for (const fault of listBundleFaults(entry, report)) {
      console.error(`${entry} ${platform}: ${fault}`);
      process.exitCode = 1;
    }
  }
}
