import type { Activity } from '../model/activity';
import type { PoiCategory } from '../model/poi';

/** The first match wins, so a specific activity precedes the general one. */
const ACTIVITY_PATTERNS: [Activity, RegExp][] = [
  ['nordicWalking', /nordic ?walk/],
  ['crossCountrySkiing', /cross ?country ?ski|nordic|xc ?ski|langlauf|sci di fondo/],
  ['skiTouring', /ski ?tour|back ?country|ski ?mo|sci ?alpinismo/],
  ['mountainBiking', /mountain ?bik|mtb/],
  ['roadCycling', /road ?(bik|cycl)|rac(e|ing) ?bi|rennrad|bici da corsa/],
  ['cycling', /cycl|bik(e|ing)|\bride\b|gravel|\brad|fahrrad|\bbici|ciclismo/],
  ['climbing', /climb|ferrata|kletter|arrampicata/],
  ['running', /\brun\b|running|jog|\blauf|\bcorsa/],
  ['hiking', /\bhik|trek|mountaineer|alpine ?tour|wander|bergtour|escursion/],
  ['walking', /\bwalk|spazier|passeggiata|camminata/],
];

const CATEGORY_PATTERNS: [PoiCategory, RegExp][] = [
  ['danger', /danger|hazard|skull|warning|gefahr|pericolo/],
  ['parking', /parking|car park|parkplatz|parcheggio/],
  ['water', /\bwater\b|\bspring\b|fountain|wasser\b|quelle|brunnen|acqua|sorgente|fontana/],
  ['hut', /\bhut\b|lodg|shelter|refuge|cabin|hütte|biwak|rifugio|bivacco/],
  ['viewpoint', /\bview|scenic|overlook|summit|\bpeak|aussicht|gipfel|panoram|belvedere/],
];

/** Garmin's symbol names, which most other apps also understand. */
export const SYMBOL_BY_CATEGORY: Record<PoiCategory, string> = {
  viewpoint: 'Scenic Area',
  hut: 'Lodge',
  water: 'Drinking Water',
  parking: 'Parking Area',
  danger: 'Danger Area',
  other: 'Waypoint',
};

const MAX_LABEL_LENGTH = 100;

function findMatchingValue<Value>(patterns: [Value, RegExp][], label = ''): Value | undefined {
  if (label === '') return undefined;
  const words = label
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[-_\s]+/g, ' ')
    .toLowerCase();
  return patterns.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Maps the free text of a track's `type`, such as `MOUNTAIN_BIKING` or `Skitour`. */
export function findActivity(type: string | undefined): Activity | undefined {
  return findMatchingValue(ACTIVITY_PATTERNS, type);
}

export function getPoiCategory(type: string | undefined, symbol: string | undefined): PoiCategory {
  return (
    findMatchingValue(CATEGORY_PATTERNS, type) ??
    findMatchingValue(CATEGORY_PATTERNS, symbol) ??
    'other'
  );
}
