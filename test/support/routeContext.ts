import fs from 'node:fs';
import path from 'node:path';

const ROUTE_DIRECTORY = path.resolve(__dirname, '../../src/app');

// What Metro's require.context returns. Expo Router's renderRouter would provide it, but it also
// replaces Reanimated with a mock in which no animation or derived value runs.
export const routeContext = Object.assign(
  (routePath) => jest.requireActual(path.join(ROUTE_DIRECTORY, routePath)),
  { keys: () => fs.readdirSync(ROUTE_DIRECTORY).map((fileName) => `./${fileName}`) },
);
