import { readdirSync } from 'node:fs';

/** One path for each route file. */
export const PATHS = readdirSync('app', { recursive: true })
  .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('_layout.js'))
  .map((fileName) =>
    `/${fileName}`
      .replace('(tabs)/', '')
      .replace(/\/?(index)?\.js$/, '')
      .replace(/^$/, '/')
      .replace('[symbol]', 'EURUSD')
      .replace('[id]', '1'),
  );
