import type { Activity } from '@forcella/core/model/activity';
import type { Language } from '@forcella/core/model/language';
import { truncateText } from '@forcella/core/model/name';
import { MAX_NAME_LENGTH } from '@forcella/core/model/route';
import type { LocalizedText } from '@forcella/core/tours/tourRecord';
import type { Tags } from '../../ways/tags/tags';
import type { TourLandmark } from '../osm/landmarks';
import { getLandmarkName, mapLanguages } from './formatters';
import type { TourAttributes } from './tourAttributes';

/** What a suggested round trip is called. */
const LOOP_NOUNS: Partial<Record<Activity, LocalizedText>> = {
  hiking: { de: 'Runde', en: 'loop', it: 'anello' },
  walking: { de: 'Spaziergang', en: 'walk', it: 'passeggiata' },
  running: { de: 'Laufrunde', en: 'run', it: 'giro di corsa' },
  nordicWalking: { de: 'Nordic-Walking-Runde', en: 'Nordic walk', it: 'nordic walking' },
  mountainBiking: { de: 'MTB-Runde', en: 'MTB loop', it: 'giro in MTB' },
  cycling: { de: 'Radrunde', en: 'bike loop', it: 'giro in bici' },
  roadCycling: { de: 'Rennradrunde', en: 'road ride', it: 'giro su strada' },
};

/** What precedes the number or the ends of a mapped route with no name. */
const TRAIL_NOUN = { de: 'Weg', en: 'Trail', it: 'Sentiero' };
const ROUTE_NOUNS: Partial<Record<Activity, LocalizedText>> = {
  mountainBiking: { de: 'MTB-Route', en: 'MTB route', it: 'Percorso MTB' },
  cycling: { de: 'Radroute', en: 'Cycle route', it: 'Ciclovia' },
  roadCycling: { de: 'Rennradroute', en: 'Road bike route', it: 'Percorso su strada' },
  skiTouring: { de: 'Skitour', en: 'Ski tour', it: 'Scialpinistica' },
  crossCountrySkiing: { de: 'Loipe', en: 'Nordic trail', it: 'Pista da fondo' },
  climbing: { de: 'Klettersteig', en: 'Via ferrata', it: 'Via ferrata' },
};
const START_PREPOSITIONS = { de: 'ab', en: 'from', it: 'da' };

/** Cuts a long name after a whole word. */
function shortenName(text: string): string {
  const name = text.trim();
  if (name.length <= MAX_NAME_LENGTH) return name;
  return `${truncateText(name, MAX_NAME_LENGTH - 1).replace(/[\s,;–-]*\s\S*$/, '')}…`;
}

function joinNoun(title: string, noun: string, language: Language): string {
  if (language === 'en') return `${title} ${noun}`;
  // German hyphenates a compound cleanly only from two plain words.
  return language === 'de' && !/[ -]/.test(title + noun) ? `${title}-${noun}` : `${title}: ${noun}`;
}

/** Returns a name such as "Schönberg loop from Malbun", or "Schönberg from Malbun" if not `isLoop`. */
export function nameSuggestedTour(
  { activity, start }: TourAttributes,
  highlight: TourLandmark,
  isLoop: boolean,
): LocalizedText {
  return mapLanguages((language) => {
    const noun = isLoop ? LOOP_NOUNS[activity]?.[language] : undefined;
    const highlightName = getLandmarkName(highlight, language);
    const title = noun ? joinNoun(highlightName, noun, language) : highlightName;
    if (!start || start.name === highlight.name) return shortenName(title);
    return shortenName(
      `${title} ${START_PREPOSITIONS[language]} ${getLandmarkName(start, language)}`,
    );
  });
}

/** Returns "" for a route that has neither a number nor a named end. */
function composeRouteName(tags: Tags, attributes: TourAttributes, language: Language): string {
  const { activity, start, end, isRoundTrip } = attributes;
  const [startName, endName] = [start, isRoundTrip ? start : end].map(
    (landmark) => landmark && getLandmarkName(landmark, language),
  );
  const endNames = tags.from && tags.to ? [tags.from, tags.to] : [startName, endName];
  const course = [...new Set(endNames)].filter(Boolean).join(' – ');
  const routeNumber = tags.ref ?? tags.name;
  const noun = ROUTE_NOUNS[activity]?.[language];
  if (!routeNumber) return noun && course ? `${noun} ${course}` : course;
  return [`${noun ?? TRAIL_NOUN[language]} ${routeNumber}`, course].filter(Boolean).join(': ');
}

/** Returns the mapped name, or one such as "Trail 401: Steg – Malbun". */
export function nameMappedTour(tags: Tags, attributes: TourAttributes): LocalizedText | undefined {
  // A `ref` in capitals is a code.
  const wordyRef = /\p{Ll}{3}/u.test(tags.ref ?? '') ? tags.ref : undefined;
  const name = mapLanguages((language) => {
    const candidates = [tags[`name:${language}`], tags.name, tags['piste:name'], wordyRef];
    const mappedName = candidates.find((text = '') => /\p{L}{3}/u.test(text));
    return shortenName(mappedName ?? composeRouteName(tags, attributes, language));
  });
  return Object.values(name).some((text) => text === '' || /fixme/i.test(text)) ? undefined : name;
}
