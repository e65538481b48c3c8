import type { Language } from '@forcella/core/model/language';
import Speech, { type VoiceOptions } from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import NativeBackground from '../../specs/NativeBackground';
import { createSerialQueue } from '../../tasks/serialQueue';
import type { SpeechService } from './speechService';

/** A phone call or a crashed engine ends an utterance with no event, which would block the queue. */
const UTTERANCE_TIMEOUT_MS = 20_000;
const IOS_VOICE_TAGS: Record<Language, string> = { de: 'de-DE', en: 'en-GB', it: 'it-IT' };

type UtteranceResult = 'ended' | 'failed' | 'timedOut';

function getVoiceOptions(language: Language): VoiceOptions {
  if (Platform.OS === 'ios') return { ducking: true, language: IOS_VOICE_TAGS[language] };
  // With no region, the engine takes the voice that is installed. The default rate is half speed.
  return { ducking: true, language, rate: 1 };
}

function playUtterance(
  text: string,
  language: Language,
  signal: AbortSignal,
): Promise<UtteranceResult> {
  const subscriptions: { remove: () => void }[] = [];
  return new Promise<UtteranceResult>((resolve, reject) => {
    const utteranceId = Speech.speak(text, getVoiceOptions(language)).catch(reject);
    // An event can arrive before the id does, or belong to an utterance that was stopped.
    const createHandler = (outcome: UtteranceResult) => async (event: { id: string }) => {
      if (event.id === (await utteranceId)) resolve(outcome);
    };
    const handleAbort = () => resolve('ended');
    signal.addEventListener('abort', handleAbort);
    subscriptions.push(
      Speech.onFinish(createHandler('ended')),
      Speech.onStopped(createHandler('ended')),
      Speech.onError(createHandler('failed')),
      { remove: () => signal.removeEventListener('abort', handleAbort) },
    );
    void NativeBackground.waitFor(UTTERANCE_TIMEOUT_MS).then(() => resolve('timedOut'));
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

export function createPhoneSpeechService(): SpeechService {
  // The library releases the audio session after each utterance, which cuts off a natively queued one.
  const queue = createSerialQueue();
  let controller = new AbortController();

  return {
    speakText(text, language) {
      const { signal } = controller;
      return queue.enqueue('speech', async () => {
        if (signal.aborted) return;
        const outcome = await playUtterance(text, language, signal);
        if (outcome === 'timedOut') await Speech.stop();
        if (outcome !== 'ended')
          throw new Error(`Utterance in language ${language} has outcome ${outcome}`);
      });
    },
    stopSpeech() {
      controller.abort();
      controller = new AbortController();
      return queue.enqueue('speech', () => Speech.stop());
    },
  };
}
