import { launchStores } from '@forcella/test/builders/stores';
import { createFix } from '@forcella/test/builders/track';
import { createRelaunchedServices } from '@forcella/test/fakes/fakeServices';

async function recordPhotoMoment() {
  const { services, stores } = await launchStores();
  stores.outing.startRecording('hiking');
  services.location.emitFix(createFix());
  const { fileName } = await services.photos.addPhoto('camera');
  await stores.recording.saveMoment({ note: '', photoFileName: fileName });
  return { services, stores, fileName };
}

async function savePhotoMoment() {
  const app = await recordPhotoMoment();
  await app.stores.outing.saveOuting({ name: 'Walk', activity: 'hiking' });
  return app;
}

async function listPhotosAfterRelaunch(services) {
  await launchStores(createRelaunchedServices(services));
  return (await services.photos.listPhotos()).map(({ fileName }) => fileName);
}

describe.each([
  ['an unsaved recording', recordPhotoMoment, '/moments/'],
  ['a route', savePhotoMoment, '/summaries/'],
])('with a photo in %s', (_, createApp, recordKeyPart) => {
  it('deletes only the photo that no moment names', async () => {
    const { services, fileName } = await createApp();
    await services.photos.addPhoto('camera');
    expect(await listPhotosAfterRelaunch(services)).toEqual([fileName]);
  });

  it('keeps the photo when the record that names it is corrupt', async () => {
    const { services, fileName } = await createApp();
    const { entries } = services.storage;
    entries.set(
      [...entries.keys()].find((key) => key.includes(recordKeyPart)),
      '{',
    );
    expect(await listPhotosAfterRelaunch(services)).toEqual([fileName]);
  });
});
