import type { Language } from '@forcella/core/model/language';

export interface SpeechService {
  /**
   * Speaks `text` after what is already queued. Other audio is ducked until the queue is empty.
   * Resolves when the utterance has ended or was stopped, and rejects when it cannot be spoken.
   */
  speakText: (text: string, language: Language) => Promise<void>;
  /** Ends the current utterance, empties the queue and releases other audio. */
  stopSpeech: () => Promise<void>;
}
