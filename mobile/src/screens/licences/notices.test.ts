import corePackage from '../../../../core/package.json';
import notices from '../../../licences/dist/notices.json';
import mobilePackage from '../../../package.json';

it('has the licence terms of every runtime dependency of the app', () => {
  const dependencyNames = Object.keys({
    ...corePackage.dependencies,
    ...mobilePackage.dependencies,
  });
  const externalNames = dependencyNames.filter((name) => !name.startsWith('@forcella/'));
  const noticesWithTerms = notices.filter(({ paragraphs }) =>
    /permission|redistribut|apache/i.test(paragraphs.join()),
  );
  expect(noticesWithTerms.map(({ name }) => name)).toEqual(expect.arrayContaining(externalNames));
});

it.each([
  ['MapLibre Native', 'Redistributions in binary form'],
  ['PMTiles', 'name of the copyright holder'],
  ['OkHttp', 'Grant of Patent License'],
  ['Hermes', 'Permission is hereby granted'],
])('has the licence terms of the native library %s', (libraryName, expectedText) => {
  const { paragraphs } = notices.find(({ name }) => name.startsWith(libraryName));
  expect(paragraphs.join()).toContain(expectedText);
});
