import { useEffect, useState } from 'react';
import type { PreviewServices } from '../services/createPreviewServices';
import { Toggle } from './inputs';

const SHOWN_UTTERANCE_COUNT = 8;

/** What the phone would say, vibrate and show in its notification. */
export function OutputLog({
  services: { speech, vibration, foregroundService },
}: {
  services: PreviewServices;
}) {
  const [isAudible, setIsAudible] = useState(false);
  const notification = foregroundService.getNotification();
  const lastUtterance = speech.utterances.at(-1);

  useEffect(() => {
    if (!isAudible || !lastUtterance) return undefined;
    speechSynthesis.speak(
      Object.assign(new SpeechSynthesisUtterance(lastUtterance.text), {
        lang: lastUtterance.language,
      }),
    );
    return () => speechSynthesis.cancel();
  }, [isAudible, lastUtterance]);

  return (
    <section>
      <h2>In the pocket</h2>
      <Toggle label="Speak aloud" value={isAudible} onChange={setIsAudible} />
      <p>Notification: {notification ? `${notification.title} · ${notification.body}` : 'none'}</p>
      <p>Last vibration: {vibration.signals.at(-1) ?? 'none'}</p>
      {speech.utterances
        .slice(-SHOWN_UTTERANCE_COUNT)
        .reverse()
        .map(({ text }, index) => (
          <q key={index}>{text}</q>
        ))}
    </section>
  );
}
