const { transformSync } = require('@babel/core');

function transformSource(source) {
  const options = { filename: 'icons.ts', configFile: require.resolve('./babel.config.js') };
  return transformSync(source, options).code;
}

it('replaces an icon import with its path', () => {
  const code = transformSource(`import { mdiMinus as icon } from '@mdi/js'; export default icon;`);
  expect(code).toContain('M19,13H5V11H19V13Z');
  expect(code).not.toContain('@mdi/js');
});

it('refuses an import of all icons', () => {
  expect(() => transformSource(`import * as icons from '@mdi/js'; export default icons;`)).toThrow(
    'has no icon icons',
  );
});
