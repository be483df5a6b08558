module.exports = api => {
  const apiUrl = process.env.API_URL;
  // Gradle, Xcode and `npm run bundle` all bundle a release in this environment.
  if (api.env('production') && !apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must be an HTTPS address in a release build, not ${apiUrl}`);
  }

  return {
    presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
    plugins: [
      // zod uses `export * as`, which React Native's preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      ['transform-define', {'process.env.API_URL': apiUrl}],
    ],
  };
};
