/** NativeWind drops a class that the phone cannot render, while the browser preview shows it. */
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {render} = require('@testing-library/react-native');
const {cssInterop} = require('nativewind');
const {View} = require('react-native');
const {cssToReactNativeRuntime} = require('react-native-css-interop/dist/css-to-rn');
const {injectData} = require('react-native-css-interop/dist/runtime/native/styles');
const ts = require('typescript');

// Under Jest, NativeWind does not register React Native's components by itself.
cssInterop(View, {className: 'style'});

const {Button} = require('../src/components/controls/Button');
const {ThemeProvider} = require('../src/theme/ThemeProvider');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'src');

/** Returns the strings that the class expression `node` can evaluate to or include. */
function listClassStrings(node) {
  if (ts.isStringLiteralLike(node)) {
    return [node.text];
  }
  if (ts.isConditionalExpression(node)) {
    return [node.whenTrue, node.whenFalse].flatMap(listClassStrings);
  }
  if (ts.isBinaryExpression(node)) {
    return listClassStrings(node.right);
  }
  if (ts.isJsxExpression(node)) {
    return listClassStrings(node.expression);
  }
  return ts.isCallExpression(node) ? node.arguments.flatMap(listClassStrings) : [];
}

function listUsedClasses() {
  const classStrings = [];
  function visitNode(node) {
    if (ts.isCallExpression(node) && node.expression.text === 'cssInterop') {
      return;
    }
    if (/class_?name$/i.test(node.name?.text ?? '') && node.initializer) {
      classStrings.push(...listClassStrings(node.initializer));
    }
    ts.forEachChild(node, visitNode);
  }

  for (const fileName of fs.readdirSync(SOURCE_DIRECTORY, {recursive: true})) {
    if (/\.tsx?$/.test(fileName)) {
      const source = fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
      visitNode(ts.createSourceFile(fileName, source, ts.ScriptTarget.Latest));
    }
  }
  return [...new Set(classStrings.flatMap(classString => classString.split(' ')))];
}

function compileNativeStyles() {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css', '--no-autoprefixer'], {
    cwd: ROOT_DIRECTORY,
    env: {...process.env, NATIVEWIND_OS: 'ios'},
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return cssToReactNativeRuntime(css, {inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-']});
}

const nativeStyles = compileNativeStyles();

it('compiles every class in src/ to a native style without a warning', () => {
  const {rules} = nativeStyles;
  const usedClasses = listUsedClasses();

  const droppedClasses = usedClasses.filter(name => !rules[name] || rules[name].warnings?.length);

  expect(usedClasses).toContain('bg-surface');
  expect(droppedClasses).toEqual([]);
});

it.each([
  ['light', '#1B1D21'],
  ['dark', '#F4F4F5'],
])(
  'resolves the classes of a button to native styles in the %s theme',
  async (scheme, backgroundColor) => {
    injectData(nativeStyles);

    const {getByRole} = await render(
      <ThemeProvider scheme={scheme}>
        <Button label="Book" onPress={jest.fn()} />
      </ThemeProvider>,
    );

    expect(getByRole('button')).toHaveStyle({backgroundColor, minHeight: 52});
  },
);
