import { build, type BuildOptions } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

const sharedOptions: BuildOptions = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // @bavn/protocol is TypeScript source, so it is bundled; other packages stay external.
  external: Object.keys(manifest.dependencies).filter(
    name => name !== '@bavn/protocol',
  ),
};

await build({
  ...sharedOptions,
  entryPoints: ['src/main.ts', 'src/importMap.ts', 'src/operator.ts'],
  outdir: 'dist',
  format: 'esm',
});

// Piscina loads this with `require`, and Node 20 aborts the process if a
// thread is terminated while it requires an ES module.
await build({
  ...sharedOptions,
  entryPoints: ['src/places/routing/routingTask.ts'],
  outfile: 'dist/routingWorker.cjs',
  format: 'cjs',
});
