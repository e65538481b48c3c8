import type { ConnectorAnnouncement } from '@forcella/core/guidance/announcements/announcement';
import type { Alternative, Destination } from '@forcella/core/guidance/rerouting/alternative';
import type { TFunction } from 'i18next';
import type { Localization } from '../localization';
import { formatCompassPoint, getCourse } from './directionText';
import { formatSpokenDistance } from './distanceText';

/** Returns one sentence for each thing that the user has to know before taking a way. */
export function listAlternativeWarnings(
  t: TFunction,
  {
    skippedLandmarks = [],
    hasUnknownAccess,
    destination,
  }: Pick<Alternative, 'skippedLandmarks' | 'hasUnknownAccess' | 'destination'>,
): string[] {
  const caveats: string[] = [];
  if (skippedLandmarks.length > 0)
    caveats.push(t('rerouting.skips', { names: skippedLandmarks.join(', ') }));
  if (destination?.offSeason) caveats.push(t(`rerouting.hut.${destination.offSeason}`));
  else if (destination?.kind === 'hut') caveats.push(t('rerouting.hut.unconfirmed'));
  if (hasUnknownAccess) caveats.push(t('rerouting.oldData'));
  return caveats;
}

function formatDeparture(
  t: TFunction,
  { isBehind, isAtDecision, direction }: ConnectorAnnouncement,
): string {
  const course = direction.relativeDeg === null ? 'unknown' : getCourse(direction.relativeDeg);
  // The turn that follows at once would contradict a direction, or seem to be a second turn.
  if (isAtDecision && !isBehind && course !== 'behind' && course !== 'unknown') return '';
  const compass = formatCompassPoint(t, direction.bearingDeg);
  return t(`rerouting.speech.departure.${isBehind ? 'behind' : course}`, { compass });
}

export function formatConnector(
  localization: Localization,
  announcement: ConnectorAnnouncement,
): string {
  const { t } = localization;
  const distance = formatSpokenDistance(localization, announcement.distanceM);
  return [
    formatDeparture(t, announcement),
    t('rerouting.speech.length', { distance }),
    ...listAlternativeWarnings(t, announcement),
  ]
    .join(' ')
    .trim();
}

/** An alternative with no `destination` leads to the start. */
export function formatAlternativeName(t: TFunction, destination: Destination | undefined): string {
  if (!destination) return t('rerouting.plan.startName');
  const { kind, name } = destination;
  if (name === null) return t(`rerouting.plan.unnamed.${kind}`);
  return kind === 'stop' ? t('rerouting.plan.namedStop', { name }) : name;
}
