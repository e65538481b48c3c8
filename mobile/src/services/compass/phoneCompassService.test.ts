import { phone, resetPhone } from '../../../jest/nativeModules';
import { createPhoneCompassService } from './phoneCompassService';

beforeEach(resetPhone);

it('runs the sensor until the last listener leaves', () => {
  const compass = createPhoneCompassService();
  const onHeading = jest.fn();
  const stopFirstWatch = compass.watchHeading(onHeading);
  const stopSecondWatch = compass.watchHeading(jest.fn());

  stopSecondWatch();
  phone.emitHeading(270);
  expect(onHeading).toHaveBeenCalledWith(270);

  stopFirstWatch();
  expect(phone.isCompassRunning).toBe(false);
});

it('ignores a small change across north', () => {
  const onHeading = jest.fn();
  const stopWatch = createPhoneCompassService().watchHeading(onHeading);
  [359, 0, 359, 5].forEach(phone.emitHeading);
  stopWatch();
  expect(onHeading.mock.calls).toEqual([[359], [5]]);
});

it('gives a later listener the current heading', () => {
  const compass = createPhoneCompassService();
  const onHeading = jest.fn();
  compass.watchHeading(jest.fn());
  phone.emitHeading(270);
  compass.watchHeading(onHeading);
  expect(onHeading).toHaveBeenCalledWith(270);
});
