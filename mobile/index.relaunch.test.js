import records from '@forcella/test/fixtures/storage-version-1.json';
import { fireEvent, screen } from '@testing-library/react-native/pure';
import { launchApp } from './jest/launchApp';
import { phone } from './jest/nativeModules';

it('resumes stored guidance with no crash after the location permission has expired', async () => {
  phone.storage = new Map(Object.entries(records));
  phone.grantedPermissions.clear();
  const { stores } = await launchApp();
  const { t } = stores.localization.getState();
  for (const name of [t('guidance.resume.confirm'), t('common.cancel')])
    fireEvent.press(await screen.findByRole('button', { name }));

  await screen.findByText(t('guidance.status.accessLostHint'));
  expect(phone).toMatchObject({ nativeCrash: null, isServiceRunning: false });
});
