/** Writes the Android and iOS release bundles and their Hermes bytecode to build/<platform>/. */
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', path.sep);
const BUNDLE_NAMES = {android: 'index.android.bundle', ios: 'main.jsbundle'};
// The flags of the native release builds.
const HERMES_FLAGS = ['-emit-binary', '-O', '-w', '-output-source-map'];
const MAX_BYTECODE_BYTES = 8_000_000;
const HERMES_COMPILERS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {cwd: ROOT_DIRECTORY, stdio: 'inherit'});
}

/** Bundles the app for `platform` and returns the path of the bundle. */
function buildBundle(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, BUNDLE_NAMES[platform]);
  fs.rmSync(outputDirectory, {force: true, recursive: true});
  fs.mkdirSync(outputDirectory, {recursive: true});
  runCommand('react-native', [
    'bundle',
    '--dev=false',
    '--entry-file=index.js',
    `--platform=${platform}`,
    `--assets-dest=${outputDirectory}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function assertNoDevModules(bundlePath) {
  const {sections} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const devModules = sections
    .flatMap(section => section.map.sources)
    .filter(source => source.startsWith(DEV_DIRECTORY));
  if (devModules.length > 0) {
    throw new Error(`${bundlePath} contains modules from dev/: ${devModules.join(', ')}`);
  }
}

function compileBytecode(bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMES_COMPILERS[host]) {
    console.warn(`Bytecode was not compiled: there is no hermesc for ${host}.`);
    return;
  }
  const compilerPath = require.resolve(`hermes-compiler/hermesc/${HERMES_COMPILERS[host]}`);
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(compilerPath, [...HERMES_FLAGS, `-out=${bytecodePath}`, bundlePath]);

  const {size} = fs.statSync(bytecodePath);
  console.log(`${path.relative(ROOT_DIRECTORY, bytecodePath)}: ${size} bytes`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
}

// Each Metro process resets NativeWind's generated styles, so the builds cannot run in parallel.
for (const platform of Object.keys(BUNDLE_NAMES)) {
  const bundlePath = buildBundle(platform);
  assertNoDevModules(bundlePath);
  compileBytecode(bundlePath);
  console.log(`Built ${path.relative(ROOT_DIRECTORY, bundlePath)}`);
}
