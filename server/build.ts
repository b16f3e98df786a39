import {build} from 'esbuild';

import manifest from './package.json' with {type: 'json'};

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
  sourcemap: true,
  platform: 'node',
  target: 'node20',
});
