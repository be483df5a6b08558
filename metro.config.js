const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const IGNORED_DIRECTORIES = [
  'build',
  // An optional dependency of react-native-calendars, for a component that the app does not use.
  'node_modules/moment',
  'screenshots',
  'server',
  'test-results',
];

// Metro's defaults, and NativeWind's JSX runtime, which every element would otherwise require.
const NON_INLINED_REQUIRES = [
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-native',
  'react-native-css-interop/jsx-runtime',
];

// Metro's progress output calls Promise.withResolvers, which Node 20 does not implement.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, {resolve, reject}));
  return resolvers;
};

/** Returns a pattern for every path below `directory`, which is relative to the project root. */
function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}`);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_URL, so a cached transform is valid for one value only.
  cacheVersion: `API_URL=${process.env.API_URL}`,
  resolver: {blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern)},
  transformer: {
    getTransformOptions: async () => ({
      transform: {inlineRequires: true, nonInlinedRequires: NON_INLINED_REQUIRES},
    }),
  },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
