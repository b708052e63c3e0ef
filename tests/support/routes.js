import { readdirSync } from 'node:fs';

/** One path for each route file. */
export const PATHS = readdirSync('app', { recursive: true })
  .filter((fileName) => fileName.endsWith('.js') && !/(_layout|native-intent)\.js$/.test(fileName))
  .map((fileName) =>
    `/${fileName}`
      .replace('(tabs)/', '')
      .replace(/\/?(index)?\.js$/, '')
      .replace(/^$/, '/')
      .replace('[symbol]', 'EURUSD')
      .replace('[id]', '1'),
  );
