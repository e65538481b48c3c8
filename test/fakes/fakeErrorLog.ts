import { createErrorLog } from '@forcella/mobile/src/services/error-log/errorLog';
import { createFakeClock } from './fakeClock';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';

/** The real log on a storage of its own, so that its writes are no kill points of a test. */
export function createFakeErrorLog() {
  return createErrorLog(createFakeKeyValueStorage(), createFakeClock());
}
