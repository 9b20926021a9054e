import appPackage from '@bavn/app/package.json';
import { z } from 'zod';
import { projectFiles, reportMissing } from './projectFiles';
import { runReactNative } from './tools';

const configSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.record(z.string(), z.unknown()) }),
  ),
});

/** Every dependency that has native code must link on both platforms. */
export function findAutolinkingProblems(): string[] {
  const { dependencies } = configSchema.parse(
    JSON.parse(runReactNative(['config'])),
  );
  const nativePackages = Object.keys(appPackage.dependencies).filter(name =>
    projectFiles.exists(`../node_modules/${name}/android/build.gradle`),
  );
  return ['android', 'ios'].flatMap(platform =>
    reportMissing(
      `${platform} autolinking`,
      nativePackages,
      nativePackages.filter(name => dependencies[name]?.platforms[platform]),
    ),
  );
}
