import type { Activity } from '@forcella/core/model/activity';
import type { ScaleGrade } from '../osm/assessDifficulty';
import { isHighlight, type TourLandmark, type TrailheadKind } from '../osm/landmarks';
import type { TourSurface } from '../osm/surfaces';
import { createFormatters, getTrailheadName } from './formatters';
import type { DescriptionTemplates } from './tourAttributes';

const { formatMeters, formatDistance, formatLandmark, formatList } = createFormatters('it');

const SUBJECTS: Record<Activity, string> = {
  hiking: 'Questa escursione',
  mountainBiking: 'Questo itinerario in mountain bike',
  skiTouring: 'Questa gita scialpinistica',
  climbing: 'Questa via',
  walking: 'Questa passeggiata',
  running: 'Questo percorso di corsa',
  cycling: 'Questo itinerario in bici',
  roadCycling: 'Questo itinerario in bici da corsa',
  nordicWalking: 'Questo percorso di nordic walking',
  crossCountrySkiing: 'Questa pista da fondo',
};

const SURFACES: Record<TourSurface, string> = {
  paved: 'asfalto o selciato',
  gravel: 'sterrato',
  road: 'strada',
  track: 'strade forestali e campestri',
  footway: 'percorsi pedonali',
  trail: 'sentiero',
};

/** A name's gender shows only in its first noun. Any other name follows a common noun. */
const PREPOSITIONS_BY_NAME: [pattern: RegExp, preposition: string][] = [
  [/^(Rifugio|Bivacco|Passo|Colle|Valico) /, 'al'],
  [/^(Malga|Baita|Capanna|Forcella|Sella|Bocca|Bocchetta) /, 'alla'],
  [/^(Monte|Dos|Doss|Dosso|Corno|Piz|Pizzo|Col) /, 'sul'],
  [/^(Cima|Punta|Croda) /, 'su'],
];
const PREPOSITIONS: Partial<Record<TourLandmark['kind'], string>> = {
  peak: 'sulla cima',
  saddle: 'al valico',
  hut: 'al rifugio',
  shelter: 'al bivacco',
  town: 'a',
  hamlet: 'a',
};

const SAC_ADVICE = [
  'cammino facile su sentieri ben tracciati',
  'sentieri di montagna che richiedono passo sicuro',
  'tratti anche esposti, che richiedono passo sicuro e assenza di vertigini',
  'terreno alpino esposto, dove servono le mani ed esperienza di montagna',
  'terreno alpino impegnativo con passaggi di arrampicata, solo per i più esperti',
  'arrampicata molto esposta, solo per alpinisti esperti',
];
const MTB_ADVICE = [
  'fondo scorrevole e senza ostacoli',
  'piccole radici e sassi',
  'radici e sassi più grandi e gradini bassi',
  'pietraie, gradini alti e tornanti stretti, solo con un’ottima tecnica',
  'terreno molto ripido e roccioso, solo per esperti',
  'terreno estremo, alla portata di pochissimi',
  'non ciclabile',
];
const PISTE_GRADES = ['facile', 'media', 'difficile', 'molto difficile'];

function formatLocation(landmark: TourLandmark): string {
  const { kind, name } = landmark;
  const isInflected = isHighlight(landmark);
  const match = PREPOSITIONS_BY_NAME.find(([pattern]) => isInflected && pattern.test(name));
  return `${match?.[1] ?? PREPOSITIONS[kind] ?? 'nei pressi di'} ${formatLandmark(landmark)}`.replace(
    /^a A/,
    'ad A',
  );
}

const TRAILHEAD_LOCATIONS = {
  parking: 'al parcheggio',
  busStop: 'alla fermata',
  station: 'alla stazione',
};

function formatTrailhead(landmark: TourLandmark<TrailheadKind>): string {
  const { kind } = landmark;
  const name = getTrailheadName(landmark);
  return name ? `${TRAILHEAD_LOCATIONS[kind]} «${name}»` : TRAILHEAD_LOCATIONS[kind];
}

function formatGrade({ scale, level }: ScaleGrade): string {
  if (scale === 'sac') return `T${level} sulla scala CAS: ${SAC_ADVICE[level - 1]}`;
  if (scale === 'mtb') return `S${level} sulla scala singletrail: ${MTB_ADVICE[level]}`;
  return `«${PISTE_GRADES[level - 1]}»`;
}

export const italian: DescriptionTemplates = {
  describeCourse({ activity, isRoundTrip, start, end, distanceM }) {
    const distance = formatDistance(distanceM);
    const subject = SUBJECTS[activity];
    const opening = start ? `${subject} inizia ${formatLocation(start)} e` : subject;
    if (isRoundTrip) return `${opening} torna al punto di partenza dopo ${distance}.`;
    return end
      ? `${opening} termina dopo ${distance} ${formatLocation(end)}.`
      : `${opening} si sviluppa per ${distance}.`;
  },
  describeRelief(relief, { ascentM, descentM, maxElevationM }) {
    const [ascent, descent] = [formatMeters(ascentM), formatMeters(descentM)];
    const top = formatMeters(maxElevationM, 1);
    return {
      flat: 'Il tracciato è quasi pianeggiante.',
      uphill: `Sali di circa ${ascent}, fino a quota ${top}.`,
      downhill: `Il tracciato è quasi tutto in discesa, con circa ${descent} di dislivello.`,
      mixed: `Il dislivello è di circa ${ascent} in salita e ${descent} in discesa; il punto più alto è a quota ${top}.`,
    }[relief];
  },
  describeTrailhead(landmark, distance) {
    const verb =
      landmark.kind === 'parking' ? 'Puoi lasciare l’auto' : 'Con i mezzi pubblici scendi';
    return `${verb} ${formatTrailhead(landmark)}, ${distance ? `a ${distance} dalla` : 'proprio alla'} partenza.`;
  },
  noTrailhead: 'Alla partenza non ci sono parcheggi né fermate: metti in conto l’avvicinamento.',
  describeReturnStop: (landmark, distance) =>
    `Per il rientro prendi i mezzi ${formatTrailhead(landmark)}, ${distance ? `a ${distance} dall’arrivo` : 'proprio all’arrivo'}.`,
  describeReturnWay: (distance) =>
    `All’arrivo non ci sono fermate; il ritorno per la stessa via aggiunge ${distance}.`,
  descentNotIncluded: 'La discesa non è compresa: pianificala prima di partire.',
  itinerary: {
    title: 'Il percorso:',
    kinds: {
      peak: 'cima',
      saddle: 'valico',
      hut: 'rifugio',
      shelter: 'bivacco',
      lake: 'lago',
      waterfall: 'cascata',
      gorge: 'gola',
      viewpoint: 'punto panoramico',
      castle: 'castello',
    },
    backAtStart: 'ritorno alla partenza',
    end: 'arrivo',
    via: 'seguendo',
    trail: 'il sentiero',
    bikeRoute: 'il percorso',
  },
  describeEateries: (list) => `Punti di ristoro: ${list}. Verifica gli orari di apertura.`,
  describeClosures: (periods) => `Un tratto del percorso è chiuso in certi periodi: ${periods}.`,
  describeSurfaces(surfaces) {
    if (surfaces.length === 1)
      return `Il percorso si svolge praticamente tutto su ${SURFACES[surfaces[0].surface]}.`;
    const parts = surfaces.map(
      ({ surface, distanceM }) => `${formatDistance(distanceM)} su ${SURFACES[surface]}`,
    );
    return `Percorri ${formatList(parts)}.`;
  },
  expertGrades: {
    EE: 'Il CAI classifica l’itinerario EE: per escursionisti esperti.',
    EEA: 'Il CAI classifica l’itinerario EEA: per escursionisti esperti con attrezzatura.',
  },
  describeHardest({ grade, distanceM, offsetM }, { isAtStart, statesExtent }) {
    const position = isAtStart
      ? 'fin dalla partenza'
      : `con inizio dopo ${formatDistance(offsetM)}`;
    const distance = formatDistance(distanceM);
    if (grade.scale === 'viaFerrata') {
      return `L’itinerario comprende ${distance} di via ferrata, ${position}. Ti servono imbrago, set da ferrata e casco.`;
    }
    const extent = statesExtent
      ? ` I tratti di questo grado misurano in tutto ${distance}, ${position}.`
      : '';
    return `La difficoltà massima rilevata è ${formatGrade(grade)}.${extent}`;
  },
  describeUngraded: (distanceM) =>
    `Per ${formatDistance(distanceM)} manca una classificazione, quindi il percorso può essere più impegnativo di quanto indicato.`,
  describeBan: (distanceM, isOnBicycle) =>
    isOnBicycle
      ? `Secondo la mappa, per ${formatDistance(distanceM)} è vietato pedalare: rispetta la segnaletica sul posto.`
      : `Secondo la mappa, per ${formatDistance(distanceM)} il passaggio è privato o chiuso: rispetta la segnaletica sul posto.`,
  builtWaysOnly: 'Non ci sono tratti su sentiero di montagna.',
  avalancheWarning: 'Consulta il bollettino valanghe e porta con te ARTVA, pala e sonda.',
};
