import { createGpxRoute, createGpxText } from '@forcella/test/builders/gpx';
import { createPoint } from '@forcella/test/builders/track';
import { MOTION_PERMISSION, phone } from '../jest/nativeModules';
import {
  BACKGROUND_PERMISSION,
  launchApp,
  NOTIFICATION_PERMISSION,
  writeExternalFile,
} from './support/launchApp';
import {
  CORNER_TRACK,
  listRecordings,
  recordTwoMinutes,
  revokeLocationAccess,
  startGuidance,
} from './support/scenarios';

const TWO_MINUTE_RECORDING = { distanceM: expect.closeTo(144, -1) };

it('asks for background access only when the first recording starts', async () => {
  const app = await launchApp({ isFirstTracking: true });
  expect(phone.requestedPermissions).toEqual([]);
  await app.tap('Record', 'OK', 'Pause', 'Resume');
  const permissions = phone.requestedPermissions.filter((name) => name !== MOTION_PERMISSION);
  expect(permissions).toEqual([NOTIFICATION_PERMISSION, BACKGROUND_PERMISSION]);
});

it('runs the barometer only while it records', async () => {
  const app = await launchApp();
  phone.grantablePermissions.add(MOTION_PERMISSION);
  const states = [phone.isBarometerRunning];
  for (const label of ['Record', 'Pause', 'Resume', 'Stop']) {
    await app.tap(label);
    states.push(phone.isBarometerRunning);
  }
  expect(states).toEqual([false, true, false, true, false]);
});

it('says when the signal is lost midway', async () => {
  const app = await recordTwoMinutes();
  app.setSignal(false);
  await app.holdPosition(40);
  expect(app.getText()).toContain('GPS signal lost');
});

it('offers no Save for a recording of one position', async () => {
  const app = await launchApp();
  await app.tap('Record');
  await app.holdPosition(20);
  await app.tap('Stop');
  expect(app.getText()).toContain('Nothing recorded yet');
  expect(app.listControls()).not.toContain('Save');
});

it('saves all that was recorded before the location permission was revoked', async () => {
  const app = await recordTwoMinutes();
  await revokeLocationAccess(app);
  await app.openApp();
  await app.tap(phone.isAndroid ? 'Save' : 'Stop', 'Save');
  expect(listRecordings(app)).toMatchObject([TWO_MINUTE_RECORDING]);
});

it('reports a full disk during guidance', async () => {
  const { app, walker } = await startGuidance();
  phone.isDiskFull = true;
  await walker.walkTo(400);
  expect(app.getText()).toContain('Your progress cannot be saved');
});

it('saves the whole recording once a full disk has space again', async () => {
  const { app, walker } = await startGuidance();
  phone.isDiskFull = true;
  await walker.walkTo(400);
  await app.tap('Stop', 'Stop and save', 'Save');
  expect(app.getText()).toContain('This could not be saved');
  phone.isDiskFull = false;
  await app.tap('Save');
  expect(listRecordings(app)).toMatchObject([{ distanceM: expect.closeTo(400, -1.5) }]);
});

it('asks about an unsaved recording before guidance, and keeps it apart from the new outing', async () => {
  const app = await recordTwoMinutes();
  await app.addRoute({ track: CORNER_TRACK });
  await app.tap('Pause', 'Back', 'My Routes', /^Ridge/, 'Navigate', 'Save it and start');
  await app.walkPath([createPoint([0, 144]), createPoint([0, 250])]);
  await app.tap('Stop', 'Stop without saving');
  expect(listRecordings(app)).toMatchObject([TWO_MINUTE_RECORDING]);
});

it('leaves no empty guidance screen under a route that another app opened', async () => {
  const { app } = await startGuidance();
  const routes = [createGpxRoute({ name: 'Other', track: CORNER_TRACK.slice(0, 30) })];
  const uri = writeExternalFile('other.gpx', createGpxText({ routes }));
  await app.runAction(() => phone.openUrl(uri));
  await app.tap('Navigate', 'Switch route', 'Stop', 'Stop navigation', 'Back');
  expect(app.listControls()).toContain('My Routes');
});

describe('a kill', () => {
  it('keeps the note that is being entered', async () => {
    const app = await recordTwoMinutes();
    await app.tap('Add a moment');
    await app.fillField('Note', 'Ibex on the ri');
    await app.relaunchApp();
    await app.tap('Save');
    expect(app.getText()).toContain('Ibex on the ri');
  });

  it('keeps a note that is entered before the first fix, and saves it once there is one', async () => {
    const app = await launchApp();
    app.setSignal(false);
    await app.tap('Record', 'Add a moment');
    await app.fillField('Note', 'Breakfast');
    await app.relaunchApp();
    await app.tap('Save');
    expect(app.getText()).toContain('No GPS position yet');
    app.setSignal(true);
    await app.tap('Resume recording');
    await app.holdPosition(10);
    await app.relaunchApp();
    await app.tap('Save', 'Save');
    expect(app.getText()).toContain('Breakfast');
    expect(app.listControls()).toContain('Navigate');
  });

  it('keeps the name that is being entered', async () => {
    const app = await recordTwoMinutes();
    await app.tap('Stop');
    await app.fillField('Name', 'Evening wa');
    await app.relaunchApp();
    await app.tap('Save');
    expect(app.getField('Name')).toHaveDisplayValue('Evening wa');
  });
});

describe('the camera', () => {
  const PHOTO = Buffer.from('JPEG of an ibex');

  async function openCamera(note = '') {
    phone.grantablePermissions.add('ios.permission.CAMERA');
    const app = await recordTwoMinutes();
    await app.tap('Add a moment');
    await app.fillField('Note', note);
    await app.tap('Take photo');
    return app;
  }

  /** Resolves to the moments of the saved recording, each with its photo's content. */
  async function readSavedMoments(app) {
    const moments = await app.stores.routes.getMoments(listRecordings(app)[0].id);
    return moments.map((moment) => ({
      ...moment,
      photo: phone.files.get(`/documents/photos/${moment.photoFileName}`),
    }));
  }

  async function saveAfterKill(app, photo) {
    await app.killApp();
    phone.closeCamera(photo);
    await app.openApp();
    await app.tap('Save', 'Save');
    return readSavedMoments(app);
  }

  it('adds its photo to the moment', async () => {
    const app = await openCamera('Ibex');
    await app.runAction(() => phone.closeCamera(PHOTO));
    await app.tap('Save', 'Stop', 'Save');
    expect(await readSavedMoments(app)).toMatchObject([{ note: 'Ibex', photo: PHOTO }]);
  });

  it('leaves no empty moment when it is cancelled', async () => {
    const app = await openCamera();
    await app.runAction(() => phone.closeCamera(null));
    expect(app.stores.recording.getState().session.moments).toEqual([]);
  });

  describe('in front during a kill', () => {
    it('leaves the note', async () => {
      const moments = await saveAfterKill(await openCamera('Ibex'), null);
      expect(moments).toMatchObject([{ note: 'Ibex', photo: undefined }]);
    });

    it('leaves the whole track', async () => {
      const app = await openCamera();
      await saveAfterKill(app, null);
      expect(listRecordings(app)).toMatchObject([TWO_MINUTE_RECORDING]);
    });

    it('leaves no moment when it took no photo, though the cache holds an older one', async () => {
      phone.files.set('/cache/rn_image_picker_lib_temp_older.jpg', PHOTO);
      expect(await saveAfterKill(await openCamera(), null)).toEqual([]);
    });

    // On iOS the camera runs in the app's process, and ends with it.
    if (phone.isAndroid) {
      it.each(['Ibex', ''])('still adds its photo to the moment with the note %j', async (note) => {
        expect(await saveAfterKill(await openCamera(note), PHOTO)).toMatchObject([
          { note, photo: PHOTO, lat: expect.closeTo(createPoint([0, 144]).lat, 5) },
        ]);
      });
    }
  });
});

describe('the gallery of a saved recording', () => {
  async function openGallery(...notes) {
    const app = await recordTwoMinutes();
    for (const note of notes) {
      await app.tap('Add a moment');
      await app.fillField('Note', note);
      await app.tap('Save');
    }
    await app.tap('Stop', 'Save', /^Chamois/);
    return app;
  }

  it('shows a moment', async () => {
    const app = await openGallery('Chamois <3');
    expect(app.getText()).toContain('Moment 1 of 1');
    expect(app.getText()).toContain('Chamois <3');
  });

  it('deletes one moment', async () => {
    const app = await openGallery('Chamois', 'Ibex');
    await app.tap('Delete moment', 'Delete');
    expect(app.getText()).toContain('Moment 1 of 1');
    await app.tap('Back');
    expect(app.listControls(/^(Chamois|Ibex)/)).toEqual([expect.stringContaining('Ibex')]);
  });
});
