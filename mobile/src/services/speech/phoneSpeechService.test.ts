import { flushPromises } from '@forcella/test/builders/stores';
import { phone, resetPhone } from '../../../jest/nativeModules';
import { createPhoneSpeechService } from './phoneSpeechService';

beforeEach(resetPhone);

const getSpokenTexts = () => phone.utterances.map(({ text }) => text);

async function queueTwoUtterances() {
  const speech = createPhoneSpeechService();
  const results = ['first', 'second'].map((text) =>
    speech.speakText(text, 'de').then(
      () => 'resolved',
      () => 'rejected',
    ),
  );
  await flushPromises();
  return { speech, results };
}

it("ducks other audio and speaks at the platform's normal rate", async () => {
  await queueTwoUtterances();
  const expectedVoice = phone.isAndroid
    ? { language: 'de', rate: 1 }
    : { language: 'de-DE', rate: 0.5 };
  expect(phone.utterances[0]).toEqual({ text: 'first', ducking: true, ...expectedVoice });
});

it('starts an utterance only after the previous one has ended', async () => {
  await queueTwoUtterances();
  expect(getSpokenTexts()).toEqual(['first']);
  phone.endUtterance();
  await flushPromises();
  expect(getSpokenTexts()).toEqual(['first', 'second']);
});

it.each([
  ['an engine error', () => phone.endUtterance('onError')],
  ['20 s with no event', () => phone.advanceNativeTime(20_000)],
])('rejects after %s, and speaks the next utterance', async (_title, failUtterance) => {
  const { results } = await queueTwoUtterances();
  failUtterance();
  await flushPromises();
  expect(await results[0]).toBe('rejected');
  expect(getSpokenTexts()).toEqual(['first', 'second']);
});

it('empties the queue on stop', async () => {
  const { speech, results } = await queueTwoUtterances();
  await speech.stopSpeech();
  expect(await Promise.all(results)).toEqual(['resolved', 'resolved']);
  expect(getSpokenTexts()).toEqual(['first']);
  expect(phone.currentUtteranceId).toBeNull();
});

it('speaks an utterance that follows a stop at once', async () => {
  const { speech } = await queueTwoUtterances();
  void speech.stopSpeech();
  void speech.speakText('warning', 'de');
  await flushPromises();
  expect(getSpokenTexts()).toEqual(['first', 'warning']);
  expect(phone.currentUtteranceId).not.toBeNull();
});
