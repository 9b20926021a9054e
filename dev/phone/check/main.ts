// Runs every check of the phone builds that needs no SDK.
// Arguments, such as --max-workers=2, are passed to `react-native bundle`.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findAndroidProblems } from './androidProject';
import { findAutolinkingProblems } from './autolinking';
import {
  buildBundle,
  findReleaseModuleProblems,
  RELEASE_ENTRY,
} from './bundles';
import { findIosProblems } from './iosProject';
import { projectFiles } from './projectFiles';
import { requirements } from './requirements';
import { compileToBytecode, runReactNative } from './tools';

const extraArgs = process.argv.slice(2);
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'bavn-phone-'));

function reportResult(checkName: string, problems: string[] = []): void {
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${checkName}`);
  for (const problem of problems) {
    console.log(`     ${problem}`);
    process.exitCode = 1;
  }
}

try {
  reportResult('Android project', findAndroidProblems(projectFiles));
  reportResult('iOS project', findIosProblems(projectFiles));
  reportResult('Autolinking', findAutolinkingProblems());

  runReactNative([
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  reportResult('Codegen');

  for (const platform of ['android', 'ios'] as const) {
    const outputFile = path.join(outputDirectory, `${platform}.bundle`);
    const modules = buildBundle({
      platform,
      entry: RELEASE_ENTRY,
      isDev: false,
      outputFile,
      extraArgs,
    });
    compileToBytecode(outputFile);
    reportResult(
      `Release bytecode for ${platform} (${modules.length} modules)`,
      findReleaseModuleProblems(modules),
    );
  }

  buildBundle({
    platform: 'android',
    entry: `${requirements.devEntry}.ts`,
    isDev: true,
    outputFile: path.join(outputDirectory, 'dev.bundle'),
    extraArgs,
  });
  reportResult('Dev entry bundle');
} finally {
  rmSync(outputDirectory, { recursive: true });
}
