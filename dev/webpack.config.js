const path = require('node:path');

const HtmlWebpackPlugin = require('html-webpack-plugin');
const {DefinePlugin} = require('webpack');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SOURCE_DIRECTORIES = ['src', 'dev'];

// These packages publish JSX, Flow or uncompiled worklets.
const UNCOMPILED_PACKAGES = [
  '@gorhom',
  'nativewind',
  'react-native-calendars',
  'react-native-confirmation-code-field',
  'react-native-css-interop',
  'react-native-gesture-handler',
  'react-native-qrcode-svg',
  'react-native-reanimated',
  'react-native-reanimated-carousel',
  'react-native-swipe-gestures',
  'react-native-toast-message',
  'react-native-worklets',
];

module.exports = {
  mode: 'development',
  context: ROOT_DIRECTORY,
  entry: './dev/index.tsx',
  output: {path: path.join(ROOT_DIRECTORY, 'build/preview'), publicPath: '/', clean: true},
  devtool: 'cheap-module-source-map',
  cache: {type: 'filesystem', buildDependencies: {config: [__filename]}},
  // With the packages in a separate chunk, an edit regenerates only the app's chunk.
  optimization: {
    splitChunks: {cacheGroups: {vendor: {test: /node_modules/, name: 'vendor', chunks: 'all'}}},
  },
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: ['.web.js', '.js', '.ts', '.tsx', '.json'],
  },
  module: {
    rules: [
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      // The app's imports resolve as in Metro. The carousel's other builds have worklets that
      // were compiled for an older Reanimated, whose reactions never run.
      {
        include: SOURCE_DIRECTORIES.map(name => path.join(ROOT_DIRECTORY, name)),
        resolve: {conditionNames: ['react-native', '...']},
      },
      {
        test: /\.(js|tsx?)$/,
        include: [
          ...SOURCE_DIRECTORIES.map(name => path.join(ROOT_DIRECTORY, name)),
          ...UNCOMPILED_PACKAGES.map(name => path.join(ROOT_DIRECTORY, 'node_modules', name)),
        ],
        loader: 'babel-loader',
        options: {
          configFile: false,
          sourceType: 'unambiguous',
          presets: [
            ['module:@react-native/babel-preset', {disableImportExportTransform: true}],
            'nativewind/babel',
          ],
        },
      },
      {test: /\.css$/, use: ['style-loader', 'css-loader', 'postcss-loader']},
      {test: /\.(jpg|png|ttf)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: './dev/index.html'}),
    new DefinePlugin({
      __DEV__: true,
      'process.env.API_URL': JSON.stringify(process.env.API_URL),
    }),
  ],
  // react-native-svg requires this optional module only with an older react-native-web.
  ignoreWarnings: [{module: /react-native-svg/, message: /@react-native\/assets-registry/}],
  stats: 'errors-warnings',
  devServer: {
    host: '127.0.0.1',
    port: 3000,
    historyApiFallback: true,
    hot: false,
    static: false,
  },
};
