import { startGuidance } from '@forcella/test/builders/runningGuidance';
import { flushPromises } from '@forcella/test/builders/stores';

// prettier-ignore
const ROUTE = [[0, 0], [0, 300], [-300, 300]];

async function startWalking() {
  const app = await startGuidance(ROUTE);
  await app.walkPath([0, 0], [0, 100]);
  return { ...app, getNotification: app.services.foregroundService.getNotification };
}

describe('the notification', () => {
  async function getRefreshedNotification() {
    const { services, walkPath, getNotification } = await startWalking();
    services.clock.setTimestampMs(services.clock.getTimestampMs() + 60_000);
    await walkPath([0, 100], [0, 101]);
    return getNotification();
  }

  it('shows the next instruction', async () => {
    expect((await getRefreshedNotification()).title).toMatch(/^200\sm · Turn left$/);
  });

  it('shows what remains', async () => {
    expect((await getRefreshedNotification()).body).toMatch(/^50\d\sm to go · arrival \d/);
  });

  it('is not updated for every fix', async () => {
    const { services, walkPath } = await startWalking();
    const showNotification = jest.spyOn(services.foregroundService, 'showNotification');
    await walkPath([0, 100], [0, 210]);
    expect(showNotification.mock.calls.length).toBeLessThanOrEqual(5);
  });

  it('overstates the distance to a turn by at most a fifth and its rounding', async () => {
    const { walkPath, getNotification } = await startWalking();
    for (let northM = 110; northM <= 260; northM += 10) {
      await walkPath([0, northM - 10], [0, northM]);
      expect(parseInt(getNotification().title)).toBeLessThanOrEqual((300 - northM) * 1.2 + 10);
    }
  });

  it('says that the location permission was revoked', async () => {
    const { services, getNotification } = await startWalking();
    services.permissions.setLocationAccess('denied');
    await flushPromises();
    expect(getNotification().title).toBe('Location access is off');
  });

  it('shows the recording when that outlasts guidance', async () => {
    const { stores, getNotification } = await startWalking();
    stores.outing.endGuidance();
    expect(getNotification().title).toBe('Recording');
  });

  it('ends when guidance and the recording have both ended', async () => {
    const { stores, getNotification } = await startWalking();
    stores.outing.endGuidance();
    await stores.outing.discardOuting();
    expect(getNotification()).toBeNull();
  });
});
