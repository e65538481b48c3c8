const { assertReleaseConfig } = require('./releaseConfig');

const ENVIRONMENT = {
  SERVER_URL: 'https://forcella.example',
  SUPPORT_EMAIL: 'support@forcella.example',
};

it('accepts an https URL and an e-mail address', () => {
  expect(() => assertReleaseConfig(ENVIRONMENT)).not.toThrow();
});

it.each([
  ['SERVER_URL', undefined],
  ['SERVER_URL', 'http://localhost:3000'],
  ['SUPPORT_EMAIL', ''],
])('refuses %s with the value %p', (name, value) => {
  expect(() => assertReleaseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});
