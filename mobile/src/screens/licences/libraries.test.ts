import corePackage from '../../../../core/package.json';
import mobilePackage from '../../../package.json';
import { LIBRARIES } from './libraries';

it('credits every runtime dependency of the app', () => {
  const dependencyNames = Object.keys({
    ...corePackage.dependencies,
    ...mobilePackage.dependencies,
  });
  const externalNames = dependencyNames.filter((name) => !name.startsWith('@forcella/'));
  expect(LIBRARIES.map(([name]) => name)).toEqual(expect.arrayContaining(externalNames));
});
