import type { BuildOptions } from 'esbuild';

/** A bundle has to stay inside the repository, where it finds the packages that it leaves out. */
export const BUNDLE_OPTIONS: BuildOptions = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // These load native code, a thread's script or data from their own folders.
  external: ['better-sqlite3', 'sharp', 'piscina', 'smp-noto-glyphs'],
  // The bundled CommonJS packages need `require` for Node's own modules.
  banner: {
    js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  },
};
