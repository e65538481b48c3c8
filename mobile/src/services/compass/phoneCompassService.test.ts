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
