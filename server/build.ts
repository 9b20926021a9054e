import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

// @bavn/protocol is TypeScript source, so it is bundled; other packages stay external.
await build({
  entryPoints: {
    main: 'src/main.ts',
    importMap: 'src/importMap.ts',
    operator: 'src/operator.ts',
    routingWorker: 'src/places/routing/routingTask.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter(
    name => name !== '@bavn/protocol',
  ),
});
