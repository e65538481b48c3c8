import { phone, resetPhone } from '../../../jest/nativeModules';
import { createPhoneMapRequestService } from './phoneMapRequestService';

beforeEach(resetPhone);

it.each([
  [
    'the newest token for a premium tile',
    '/tiles/premium/austria/12/1/2',
    ['Authorization: Bearer new'],
  ],
  ['no token for a free tile', '/tiles/base/12/1/2', []],
])('has MapLibre send %s', (_title, path, expectedHeaders) => {
  const mapRequests = createPhoneMapRequestService();
  mapRequests.setPremiumToken('old');
  mapRequests.setPremiumToken('new');
  const headers = [...phone.mapHeaders.values()]
    .filter(({ match }) => new RegExp(match).test(`https://forcella.example${path}`))
    .map(({ name, value }) => `${name}: ${value}`);
  expect(headers).toEqual(expectedHeaders);
});
