import { build } from 'esbuild';

import packageJson from './package.json';

await build({
  entryPoints: ['src/main.ts', 'src/grantModerator.ts', 'src/manageAccount.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // @kelok/core ships as TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@kelok/core'),
  logLevel: 'info',
});
