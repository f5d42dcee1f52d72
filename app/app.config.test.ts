import { Platform } from 'react-native';

import config from './app.config';
import { listMovingMapApps } from './src/features/nav/services/movingMapApps';

it('declares a package query for exactly the moving-map apps that Android offers', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const packageNames = listMovingMapApps()
    .map(({ target }) => target.packageName)
    .sort();
  expect(config.plugins).toContainEqual(['./plugins/withPackageQueries.ts', { packageNames }]);
});
