import {build} from 'esbuild';
import {rm} from 'node:fs/promises';

import manifest from './package.json' with {type: 'json'};

await rm(new URL('dist', import.meta.url), {recursive: true, force: true});

// Our own code, the protocol included, is bundled. Libraries stay in node_modules.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    main: 'src/main.ts',
    rotateKey: 'src/rotateKey.ts',
    workbookToJson: 'src/staffImport/workbookToJson.js',
  },
  outdir: 'dist',
  bundle: true,
  external: Object.keys(manifest.dependencies).filter(name => !name.startsWith('@earshot/')),
  format: 'esm',
  // Without this, the libraries of a module that is imported on demand would load at start-up.
  splitting: true,
  sourcemap: true,
  platform: 'node',
  target: 'node20',
});
