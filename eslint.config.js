const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

/** A layer may import only the layers that follow it. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'lib'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(@|\\.{1,2}(/\\.\\.)*)/(benchmarks|dev|scripts|test)/',
  message: 'The release must build without benchmarks/, dev/, scripts/ and test/.',
};

const FRAMEWORK_IMPORTS = {
  regex: '^(react|react-native|expo|axios|zustand)($|[-/])|^@(expo|react-native|react-navigation)',
  message: 'lib/ holds pure rules: no React, Expo or I/O.',
};

const PARENT_IMPORTS = {
  regex: `^(\\.\\./)+(${LAYERS.join('|')})/`,
  message: 'Import another layer through the @/ alias.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayer(layer, index) {
  const patterns = [DEVELOPMENT_IMPORTS, PARENT_IMPORTS];
  if (index > 0) {
    patterns.push({
      regex: `^@/(${LAYERS.slice(0, index).join('|')})/`,
      message: `Imports run one way: ${LAYERS.join(' → ')}.`,
    });
  }
  if (layer === 'lib') patterns.push(FRAMEWORK_IMPORTS);
  return restrictImports([`${layer}/**`], patterns);
}

// A string or number outside <Text> throws on a phone, while the browser preview renders it.
const BOOLEAN_NAME = '/^(is|are|was|has|can|shows?|should|needs)[A-Z]/';
const CHILD_EXPRESSION = ':matches(JSXElement, JSXFragment) > JSXExpressionContainer';
const UNSAFE_JSX = [
  {
    selector:
      ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/][openingElement.name.property.name!="Text"]) > JSXText[value=/\\S/]',
    message: 'Raw text must be inside a Text component.',
  },
  {
    selector: `${CHILD_EXPRESSION} > LogicalExpression[operator="&&"] > .left:matches(Identifier[name!=${BOOLEAN_NAME}], MemberExpression[property.name!=${BOOLEAN_NAME}], ChainExpression[expression.property.name!=${BOOLEAN_NAME}])`,
    message: "`value && <X />` renders '' and 0. Use a comparison, a ternary or an is/has boolean.",
  },
];

// TypeScript, Jest and the browser preview all accept it.
const MISSING_IN_HERMES = { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' };

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'android/',
    'ios/',
    'playwright-report/',
    'server/',
    'services/api/generated/',
    'test-results/',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'max-lines': ['error', 300],
      'no-empty': 'error',
      'react/no-unescaped-entities': 'off',
      // TypeScript checks these, and the rules parse every imported package to do so.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**/*.tsx`),
    rules: { 'no-restricted-syntax': ['error', ...UNSAFE_JSX] },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**`),
    rules: { 'no-restricted-properties': ['error', MISSING_IN_HERMES] },
  },
  restrictImports(['index.ts', 'app.config.ts', 'constants/**', 'types/**'], [DEVELOPMENT_IMPORTS]),
  ...LAYERS.map(restrictLayer),
]);
