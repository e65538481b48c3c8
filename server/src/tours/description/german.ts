import type { Activity } from '@forcella/core/model/activity';
import type { ScaleGrade } from '../osm/assessDifficulty';
import type { TourLandmark, TrailheadKind } from '../osm/landmarks';
import type { TourSurface } from '../osm/surfaces';
import { createFormatters, getTrailheadName } from './formatters';
import type { DescriptionTemplates } from './tourAttributes';

const { formatMeters, formatDistance, formatLandmark, formatList } = createFormatters('de');

/** All these nouns are feminine, so they take the same adjective endings. */
const TOUR_NOUNS: Record<Activity, string> = {
  hiking: 'Wanderung',
  mountainBiking: 'Mountainbiketour',
  skiTouring: 'Skitour',
  climbing: 'Klettertour',
  walking: 'Spazierroute',
  running: 'Laufstrecke',
  cycling: 'Radtour',
  roadCycling: 'Rennradtour',
  nordicWalking: 'Nordic-Walking-Strecke',
  crossCountrySkiing: 'Loipe',
};

/** In the dative. */
const SURFACES: Record<TourSurface, string> = {
  paved: 'Asphalt oder Pflaster',
  gravel: 'Schotter',
  road: 'Straßen',
  track: 'Forst- und Feldwegen',
  footway: 'Fußwegen',
  trail: 'Pfaden',
};

/** A name's gender shows only in its last noun. Any other name follows a common noun. */
const PREPOSITIONS_BY_NAME: [pattern: RegExp, preposition: string][] = [
  [/(hütte|alm|alpe|scharte|furka|lücke)$|^(Malga|Baita|Capanna|Forcella|Sella|Bocca) /i, 'an der'],
  [/(haus|biwak|sattel|joch|pass|törl|förkle)$|^(Rifugio|Bivacco|Refuge|Passo|Col) /i, 'am'],
];
const PREPOSITIONS: Partial<Record<TourLandmark['kind'], string>> = {
  peak: 'auf dem Gipfel',
  saddle: 'am Sattel',
  hut: 'an der Hütte',
  shelter: 'an der Hütte',
  town: 'in',
  hamlet: 'in',
};

const SAC_ADVICE = [
  'leichtes Wandern auf guten Wegen',
  'Bergwege, die Trittsicherheit verlangen',
  'teils ausgesetzte Steige, die Trittsicherheit und Schwindelfreiheit verlangen',
  'ausgesetztes alpines Gelände, in dem du die Hände und Bergerfahrung brauchst',
  'anspruchsvolles alpines Gelände mit Kletterstellen, nur für sehr Erfahrene',
  'sehr ausgesetztes Klettergelände, nur mit ausgereifter Alpinerfahrung',
];
const MTB_ADVICE = [
  'flüssige Wege ohne Hindernisse',
  'kleine Wurzeln und Steine',
  'größere Wurzeln, Steine und flache Stufen',
  'verblockte Passagen, hohe Stufen und Spitzkehren, nur mit sehr guter Fahrtechnik',
  'sehr steil und stark verblockt, nur für Könner',
  'extremes Gelände, das kaum jemand fährt',
  'nicht fahrbar',
];
const PISTE_GRADES = ['leicht', 'mittel', 'schwer', 'sehr schwer'];

function getPreposition({ kind, name }: TourLandmark): string {
  if (kind === 'peak' && /^\S*(berg|kopf|horn|stein|kogel|grat|spitz)$|^Monte /.test(name))
    return 'auf dem';
  if (kind === 'peak' && /^\S*(spitze|wand)$|^Cima /.test(name)) return 'auf der';
  const isInflected = kind === 'hut' || kind === 'shelter' || kind === 'saddle';
  const match = PREPOSITIONS_BY_NAME.find(([pattern]) => isInflected && pattern.test(name));
  return match?.[1] ?? PREPOSITIONS[kind] ?? 'bei';
}

function formatLocation(landmark: TourLandmark): string {
  return `${getPreposition(landmark)} ${formatLandmark(landmark)}`;
}

/** In the dative. */
const TRAILHEAD_LOCATIONS = {
  parking: 'auf dem Parkplatz',
  busStop: 'an der Bushaltestelle',
  station: 'am Bahnhof',
};

function formatTrailhead(landmark: TourLandmark<TrailheadKind>): string {
  const { kind } = landmark;
  const name = getTrailheadName(landmark);
  return name ? `${TRAILHEAD_LOCATIONS[kind]} „${name}“` : TRAILHEAD_LOCATIONS[kind];
}

function formatGrade({ scale, level }: ScaleGrade): string {
  if (scale === 'sac') return `T${level} auf der SAC-Skala: ${SAC_ADVICE[level - 1]}`;
  if (scale === 'mtb') return `S${level} auf der Singletrail-Skala: ${MTB_ADVICE[level]}`;
  return `„${PISTE_GRADES[level - 1]}“`;
}

export const german: DescriptionTemplates = {
  describeCourse({ activity, isRoundTrip, start, end, distanceM }) {
    const distance = formatDistance(distanceM);
    const subject = `Diese ${TOUR_NOUNS[activity]}`;
    const opening = start ? `${subject} beginnt ${formatLocation(start)} und` : subject;
    if (isRoundTrip) return `${opening} führt nach ${distance} zum Ausgangspunkt zurück.`;
    return end
      ? `${opening} endet nach ${distance} ${formatLocation(end)}.`
      : `${opening} ist ${distance} lang.`;
  },
  describeRelief(relief, { ascentM, descentM, maxElevationM }) {
    const [ascent, descent] = [formatMeters(ascentM), formatMeters(descentM)];
    const top = formatMeters(maxElevationM, 1);
    return {
      flat: 'Sie verläuft nahezu eben.',
      uphill: `Dabei geht es rund ${ascent} bergauf, bis auf ${top} Höhe.`,
      downhill: `Es geht fast durchgehend bergab, insgesamt rund ${descent}.`,
      mixed: `Dabei geht es rund ${ascent} bergauf und ${descent} bergab; der höchste Punkt liegt auf ${top}.`,
    }[relief];
  },
  describeTrailhead(landmark, distance) {
    const position = distance ? `${distance} vom Start entfernt` : 'direkt am Start';
    return landmark.kind === 'parking'
      ? `Das Auto lässt du ${formatTrailhead(landmark)}, ${position}.`
      : `Ohne Auto steigst du ${formatTrailhead(landmark)} aus, ${position}.`;
  },
  noTrailhead: 'Am Start gibt es weder Parkplatz noch Haltestelle; plane den Zustieg mit ein.',
  describeReturnStop: (landmark, distance) =>
    `Die Rückfahrt beginnt ${formatTrailhead(landmark)}, ${distance ? `${distance} vom Ziel entfernt` : 'direkt am Ziel'}.`,
  describeReturnWay: (distance) =>
    `Am Ziel gibt es keine Haltestelle; auf demselben Weg zurück sind es noch einmal ${distance}.`,
  descentNotIncluded: 'Der Rückweg ins Tal ist nicht enthalten: Plane ihn, bevor du aufbrichst.',
  itinerary: {
    title: 'Wegverlauf:',
    kinds: {
      peak: 'Gipfel',
      saddle: 'Sattel',
      hut: 'Hütte',
      shelter: 'unbewirtete Hütte',
      lake: 'See',
      waterfall: 'Wasserfall',
      gorge: 'Schlucht',
      viewpoint: 'Aussichtspunkt',
      castle: 'Burg',
    },
    backAtStart: 'zurück am Start',
    end: 'Ziel',
    via: 'über',
    trail: 'Weg',
    bikeRoute: 'Route',
  },
  describeEateries: (list) => `Einkehr unterwegs: ${list}. Prüfe vorher die Öffnungszeiten.`,
  describeClosures: (periods) => `Ein Teil der Strecke ist zeitweise gesperrt: ${periods}.`,
  describeSurfaces(surfaces) {
    if (surfaces.length === 1)
      return `Die Strecke verläuft praktisch durchgehend auf ${SURFACES[surfaces[0].surface]}.`;
    const parts = surfaces.map(
      ({ surface, distanceM }) => `${formatDistance(distanceM)} auf ${SURFACES[surface]}`,
    );
    return `Die Strecke verläuft ${formatList(parts)}.`;
  },
  expertGrades: {
    EE: 'Der italienische Alpenverein stuft die Route mit EE ein: nur für Geübte.',
    EEA: 'Der italienische Alpenverein stuft die Route mit EEA ein: nur für Geübte mit Klettersteigausrüstung.',
  },
  describeHardest({ grade, distanceM, offsetM }, { isAtStart, statesExtent }) {
    const position = isAtStart ? 'gleich ab dem Start' : `erstmals nach ${formatDistance(offsetM)}`;
    const distance = formatDistance(distanceM);
    if (grade.scale === 'viaFerrata') {
      return `Auf ${distance} folgt die Route einem Klettersteig, ${position}. Du brauchst Gurt, Klettersteigset und Helm.`;
    }
    const extent = statesExtent ? ` Das gilt für insgesamt ${distance}, ${position}.` : '';
    return `Die höchste erfasste Schwierigkeit ist ${formatGrade(grade)}.${extent}`;
  },
  describeUngraded: (distanceM) =>
    `Für ${formatDistance(distanceM)} liegt keine Einstufung vor; die Tour kann also schwieriger sein als angegeben.`,
  describeBan: (distanceM, isOnBicycle) =>
    isOnBicycle
      ? `Laut Karte ist das Radfahren auf ${formatDistance(distanceM)} nicht erlaubt; beachte die Schilder vor Ort.`
      : `Laut Karte ist der Weg auf ${formatDistance(distanceM)} privat oder gesperrt; beachte die Schilder vor Ort.`,
  builtWaysOnly: 'Du bleibst durchgehend auf Straßen, Fahrwegen und angelegten Wegen.',
  avalancheWarning: 'Prüfe den Lawinenlagebericht und nimm LVS-Gerät, Schaufel und Sonde mit.',
};
