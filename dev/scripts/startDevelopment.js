/** Runs the development server, Metro and the browser preview until one of them exits. */
const {spawnSync} = require('node:child_process');

const {concurrently} = require('concurrently');

const COMMANDS = [
  'poetry -C server run python -m dev',
  'react-native start',
  'webpack serve --config dev/webpack.config.js',
];

/** Returns a message that names the missing prerequisite, or null if there is none. */
function findMissingPrerequisite() {
  const {error, status} = spawnSync('poetry', [
    '-C',
    'server',
    'run',
    'python',
    '-c',
    'import yamaa',
  ]);
  if (error) {
    return 'Poetry 2 is not on PATH. Install it with `pipx install poetry`.';
  }
  if (status !== 0) {
    return "The server's packages are not installed. Run `poetry -C server install`.";
  }
  return null;
}

const prerequisiteMessage = findMissingPrerequisite();
if (prerequisiteMessage) {
  console.error(prerequisiteMessage);
  process.exit(1);
}

// `raw` gives the terminal to the commands, which Metro's key commands need.
concurrently(COMMANDS, {
  killOthersOn: ['failure', 'success'],
  raw: true,
  successCondition: 'first',
}).result.catch(() => {
  process.exitCode = 1;
});
