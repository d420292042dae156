// Jest loads CommonJS only, so packages that are ES modules, or that call import(), are compiled too.
const COMPILED = [
  '@electric-sql',
  'content-disposition',
  'p-limit',
  'yocto-queue',
  'sql-template-tag',
  'suncalc',
  'temporal-',
];

module.exports = {
  transform: { '\\.[cm]?[jt]s$': '@swc/jest' },
  transformIgnorePatterns: [`/node_modules/(?!${COMPILED.join('|')})`],
  setupFiles: [require.resolve('./scripts/seed-properties.js')],
};
