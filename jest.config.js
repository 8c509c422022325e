import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

const SCRIPTS = '\\.[jt]sx?$';

/** All but React Native itself, which is written in Flow and so needs Babel. */
const LIBRARY_SCRIPTS = '/node_modules/(?!@?react-native/|jest-expo/).*\\.m?[jt]sx?$';

/** Libraries that ship code which Node cannot run as it stands, beyond those that Expo knows. */
const UNBUILT = [
  '@formatjs',
  '@maplibre',
  '@tabler',
  'flatbush',
  'flatqueue',
  'sonner-native',
  'uuid',
];

function project({ watchPlugins, ...preset }) {
  const [babelJest, { caller }] = preset.transform[SCRIPTS];
  const [libraries, ...others] = preset.transformIgnorePatterns;
  return {
    ...preset,
    roots: ['test/phone'],
    setupFiles: ['./test/phone/support/engine.ts', ...preset.setupFiles],
    transform: {
      [LIBRARY_SCRIPTS]: ['./test/phone/support/transformLibrary.cjs', caller],
      ...preset.transform,
      [SCRIPTS]: [babelJest, { caller, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [libraries.replace('.pnpm', UNBUILT.join('|')), ...others],
  };
}

export default {
  projects: [ios, android].map(project),
  globalSetup: './test/phone/support/startTown.cjs',
  maxWorkers: 2,
  testTimeout: 120_000,
};
