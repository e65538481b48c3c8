import { startGuidance } from '@forcella/test/builders/runningGuidance';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';

// prettier-ignore
const ROUTE = [[0, 0], [0, 300], [-300, 300]];

/** A voice that is still speaking when the next announcement is due. */
function createServicesWithSlowVoice() {
  const services = createFakeServices();
  const queue = [];
  services.speech.speakText = (text) => new Promise(() => queue.push(text));
  services.speech.stopSpeech = async () => void queue.splice(0);
  return { services, queue };
}

describe('speech', () => {
  it('guides along a whole route', async () => {
    const app = await startGuidance(ROUTE);
    await app.walkPath(...ROUTE);
    expect(app.getSpokenTexts()).toEqual([
      'Navigation started.',
      'You are on the route. It heads north. You have 600 metres to go.',
      'In 25 metres, turn left.',
      'In 50 metres, you will reach your destination.',
      'You have reached your destination.',
    ]);
  });

  it('follows a change of language', async () => {
    const app = await startGuidance(ROUTE);
    await app.stores.settings.updateState({ locale: 'it' });
    await app.walkPath([0, 0], [0, 295]);
    expect(app.services.speech.utterances.at(-1)).toEqual({
      text: 'Tra 25 metri, svolta a sinistra.',
      language: 'it',
    });
  });

  it('is silent in the vibration mode', async () => {
    const app = await startGuidance(ROUTE, { settings: { guidanceMode: 'vibration' } });
    await app.walkPath([0, 0], [0, 400]);
    expect(app.getSpokenTexts()).toEqual([]);
  });

  it('speaks no turn in the warnings mode', async () => {
    const app = await startGuidance(ROUTE, { settings: { guidanceMode: 'warnings' } });
    await app.walkPath([0, 0], [0, 400]);
    expect(app.getSpokenTexts()).toEqual([
      'You have left the route.',
      expect.stringContaining('The route is 60 metres behind you, to the south.'),
    ]);
  });

  it('never leaves a due turn waiting behind other speech', async () => {
    const { services, queue } = createServicesWithSlowVoice();
    const app = await startGuidance(ROUTE, { services });
    await app.walkPath([0, 0], [0, 295]);
    expect(queue).toEqual(['Now turn left.']);
  });

  it('does not cut off and repeat a turn that is being spoken', async () => {
    const app = await startGuidance(ROUTE);
    await app.walkPath([0, 0], [0, 200]);
    const { services, queue } = createServicesWithSlowVoice();
    Object.assign(app.services.speech, services.speech);
    await app.walkPath([0, 200], [0, 295]);
    expect(queue).toEqual(['In 25 metres, turn left.']);
  });

  it('repeats a sunset warning that a turn has cut off', async () => {
    const { services, queue } = createServicesWithSlowVoice();
    services.clock.setTimestampMs(Date.parse('2027-07-10T21:00:00+02:00'));
    const app = await startGuidance(ROUTE, { services });
    await app.walkPath([0, 0], [0, 295]);
    expect(queue).toEqual([expect.stringMatching(/^Now turn left\. .* after sunset/)]);
  });

  it('ends when guidance stops', async () => {
    const { services, queue } = createServicesWithSlowVoice();
    const app = await startGuidance(ROUTE, { services });
    app.stores.outing.endGuidance();
    expect(queue).toEqual([]);
  });

  it('is reported as faulty when the phone has no voice', async () => {
    const services = createFakeServices();
    services.speech.speakText = () => Promise.reject(new Error('No engine'));
    const app = await startGuidance(ROUTE, { services });
    expect(app.stores.guidance.faults.getState().speech).toBe(true);
  });
});
