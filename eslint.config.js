import js from '@eslint/js';
import angular from 'angular-eslint';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const folders = (...names) => ({
  regex: `(^|/)(${names.join('|')})/`,
  message: 'Imports run pages → guards, pipes → services → shared.',
});
const otherPages = { regex: '^\\.\\./[^./][^/]*/', message: 'No page imports another page.' };
const mediaLibraries = {
  regex: '^(mediabunny|@ffmpeg/)',
  message: 'Only services/engine/worker imports media libraries.',
};
const capacitor = { regex: '^(@capacitor|@capawesome|capacitor-)', message: 'Only services/device imports Capacitor.' };
const workerCode = { regex: '(^|/)worker/', message: 'Worker code is reached through messages, not imports.' };
const framework = { regex: '^(@angular|@ionic|rxjs)', message: 'This folder is plain TypeScript.' };
const aboveServices = folders('pages', 'guards', 'pipes');
const aboveShared = folders('pages', 'guards', 'pipes', 'services');
const confined = [mediaLibraries, capacitor, workerCode];

const forbid = (folder, ...patterns) => ({
  files: [`src/app/${folder}/*.ts`],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['www', 'build', '.angular', '.toolchain', 'android', 'ios', 'test-results']),
  {
    files: ['**/*.{js,mjs,ts}'],
    extends: [js.configs.recommended, ts.configs.recommended],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.spec.ts'],
    extends: [ts.configs.recommendedTypeChecked, angular.configs.tsRecommended],
    processor: angular.processInlineTemplates,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['src/app/**/*.html'],
    extends: [angular.configs.templateRecommended, angular.configs.templateAccessibility],
  },
  forbid('pages/**', otherPages, ...confined),
  forbid('guards/**', folders('pages', 'pipes'), ...confined),
  forbid('pipes/**', folders('pages', 'guards', 'services'), ...confined),
  forbid('services/**', aboveServices, ...confined),
  forbid('services/device/**', aboveServices, mediaLibraries, workerCode),
  forbid('services/files/worker/**', aboveServices, mediaLibraries, capacitor, framework),
  forbid('services/engine/worker/**', aboveServices, capacitor, framework),
  forbid('shared/**', aboveShared, framework, ...confined),
  forbid('shared/ui/**', aboveShared, ...confined),
);
