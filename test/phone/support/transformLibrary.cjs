const { transformSync } = require('esbuild');

/** Only strips types, JSX and imports, and so is quick enough to need no warm cache. */
exports.process = (source, path, { transformerConfig: { platform } }) =>
  transformSync(source, {
    loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
