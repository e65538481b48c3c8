import type { SampleTour } from './sampleTour';

export const HIKING_TOURS: SampleTour[] = [
  {
    activity: 'hiking',
    difficulty: 'medium',
    rating: [4.8, 214],
    via: ['stOswin', 'chapel', 'larchHut', 'oswinView', 'oswinSouth', 'forestEdge', 'stOswin'],
    name: { de: 'Lärchenhütten-Runde', en: 'Lärchenhütte circuit', it: 'Giro della Lärchenhütte' },
    description: {
      de: 'Die Hausrunde von St. Oswin: in Kehren zur Kapelle, dann durch lichten Lärchenwald zur Hütte. Am Oswinblick liegt dir das ganze Tal zu Füßen, zurück geht es am Waal entlang.',
      en: 'The local favourite of St. Oswin: switchbacks up to the chapel, then open larch forest to the hut. The whole valley lies below the Oswinblick, and an old irrigation channel leads you home.',
      it: 'Il classico di St. Oswin: a tornanti fino alla cappella, poi tra i larici fino al rifugio. Dall’Oswinblick hai tutta la valle ai tuoi piedi; si rientra lungo l’antica roggia.',
    },
  },
  {
    activity: 'hiking',
    difficulty: 'easy',
    rating: [4.4, 96],
    via: ['stOswin', 'chapel'],
    name: {
      de: 'Zur Oswinkapelle',
      en: 'Up to the Oswin chapel',
      it: 'Alla cappella di St. Oswin',
    },
    description: {
      de: 'Ein kurzer, schattiger Anstieg auf gutem Weg, auch mit Kindern. Die Bank vor der Kapelle hat Sonne bis zum Abend.',
      en: 'A short, shady climb on a good path, fine with children. The bench by the chapel keeps the sun until evening.',
      it: 'Una breve salita all’ombra su buon sentiero, adatta anche ai bambini. La panchina davanti alla cappella è al sole fino a sera.',
    },
  },
  {
    activity: 'hiking',
    difficulty: 'hard',
    rating: [4.9, 171],
    via: [
      'topStation',
      'larchhornHut',
      'forcella',
      'larchhorn',
      'sheepNotch',
      'faldAlp',
      'innerfald',
    ],
    name: {
      de: 'Larchhorn-Überschreitung',
      en: 'Larchhorn traverse',
      it: 'Traversata del Larchhorn',
    },
    description: {
      de: 'Über die Forcella Larcia auf den höchsten Gipfel des Tals. Der Abstieg zur Lämmerscharte ist ausgesetzt (T4) und verlangt trockenen Fels. Nimm die erste Gondel.',
      en: 'Over the Forcella Larcia to the highest summit of the valley. The descent to the Lämmerscharte is exposed (T4) and needs dry rock. Take the first gondola.',
      it: 'Per la Forcella Larcia sulla cima più alta della valle. La discesa alla Lämmerscharte è esposta (T4) e richiede roccia asciutta. Prendi la prima cabinovia.',
    },
  },
  {
    activity: 'hiking',
    difficulty: 'easy',
    rating: [4.6, 188],
    via: ['topStation', 'pastureFork', 'larchhornHut', 'pastureFork', 'topStation'],
    name: {
      de: 'Almenweg zur Larchhornhütte',
      en: 'Pasture trail to the Larchhornhütte',
      it: 'Sentiero delle malghe alla Larchhornhütte',
    },
    description: {
      de: 'Von der Bergstation führt ein breiter Weg über die Almböden, immer unter den Nordwänden des Sass Furcia. Im Juli blühen hier Arnika und Alpenrosen.',
      en: 'From the top station a wide track crosses the pastures below the north faces of Sass Furcia. Arnica and alpine roses flower here in July.',
      it: 'Dalla stazione a monte un’ampia sterrata attraversa i pascoli sotto le pareti nord del Sass Furcia. A luglio fioriscono arnica e rododendri.',
    },
  },
  {
    activity: 'hiking',
    difficulty: 'medium',
    rating: [4.7, 142],
    via: ['stOswin', 'sportsGround', 'waterfall', 'lakeParking', 'lakeSouth', 'lakeInn'],
    name: {
      de: 'Durch die Klamm zum Zirmsee',
      en: 'Through the gorge to the Zirmsee',
      it: 'Per la gola fino allo Zirmsee',
    },
    description: {
      de: 'Der Klammsteig folgt dem Zirmbach am Schleierfall vorbei bis zum See. Bei Nässe sind die Stufen rutschig. Beim Seewirt gibt es Forelle und Knödel.',
      en: 'The gorge path follows the Zirmbach past the Schleierfall to the lake. Its steps are slippery when wet. The Seewirt serves trout and dumplings.',
      it: 'Il sentiero della gola risale lo Zirmbach, passa la cascata e arriva al lago. Con il bagnato i gradini sono scivolosi. Al Seewirt trovi trota e canederli.',
    },
  },
  {
    activity: 'hiking',
    difficulty: 'medium',
    rating: [4.7, 83],
    via: ['oberlarch', 'eagleView', 'zirmHut', 'cirque', 'lakeInn'],
    name: { de: 'Zirm-Höhenweg', en: 'Zirm high trail', it: 'Alta via dello Zirm' },
    description: {
      de: 'Steil zum Adlerhorst, danach fast eben durch alte Zirbenbestände, hoch über dem See. Wasser gibt es an der Hütte und an der Zirmquelle.',
      en: 'Steep as far as the Adlerhorst, then almost level through old stone pines, high above the lake. There is water at the hut and at the Zirmquelle.',
      it: 'Ripido fino all’Adlerhorst, poi quasi in piano tra vecchi cirmoli, alto sopra il lago. Trovi acqua al rifugio e alla sorgente Zirmquelle.',
    },
  },
  {
    activity: 'hiking',
    difficulty: 'hard',
    rating: [4.6, 57],
    via: ['lakeInn', 'cirque', 'zirmNotch', 'zirmkofel', 'zirmHut', 'lakeNorth', 'lakeInn'],
    name: {
      de: 'Zirmkofel über den Westgrat',
      en: 'Zirmkofel by the west ridge',
      it: 'Zirmkofel per la cresta ovest',
    },
    description: {
      de: 'Ab der Zirmscharte brauchst du am Blockgrat immer wieder die Hände (T4). Der Normalweg führt in vielen Kehren hinunter zur Hütte.',
      en: 'Beyond the Zirmscharte the boulder ridge often calls for hands (T4). The normal route drops to the hut in many switchbacks.',
      it: 'Dopo la Zirmscharte la cresta di blocchi richiede spesso l’uso delle mani (T4). La via normale scende al rifugio con molti tornanti.',
    },
  },
  {
    activity: 'hiking',
    difficulty: 'medium',
    rating: [4.3, 39],
    via: ['innerfald', 'faldAlp', 'faldSaddle', 'gamsnock', 'gamsAlp', 'innerfald'],
    name: {
      de: 'Gamsnock und Falder Almen',
      en: 'Gamsnock and the Fald pastures',
      it: 'Gamsnock e malghe di Fald',
    },
    description: {
      de: 'Eine stille Runde mit zwei Einkehren und einem Grasgipfel. Früh am Morgen stehen oft Gämsen am Falder Joch.',
      en: 'A quiet circuit with two places to eat and a grassy summit. Chamois often graze at the Falder Joch early in the morning.',
      it: 'Un anello tranquillo con due malghe e una cima erbosa. Di prima mattina al Falder Joch si vedono spesso i camosci.',
    },
  },
  {
    activity: 'hiking',
    difficulty: 'medium',
    via: ['innerfald', 'faldChapel', 'pradellFarms', 'pradell'],
    name: {
      de: 'Alter Kirchsteig nach Pradell',
      en: 'Old church path to Pradell',
      it: 'Antico sentiero della chiesa per Pradell',
    },
    description: {
      de: 'Auf diesem Weg gingen die Falder Bauern früher zur Messe. Er führt an Maria Fald und den Höfen von Oberpradell vorbei ins Tal.',
      en: 'The farmers of Fald once walked to Mass this way. The path passes Maria Fald and the farms of Oberpradell on its way down.',
      it: 'Un tempo i contadini di Fald andavano a messa da qui. Il sentiero scende a valle passando per Maria Fald e i masi di Oberpradell.',
    },
  },
  {
    activity: 'hiking',
    difficulty: 'hard',
    rating: [4.5, 28],
    via: [
      'planacFarms',
      'planacAlp',
      'colPlanac',
      'jochnock',
      'oxSaddle',
      'lakeSaddle',
      'lakeSouth',
      'lakeInn',
    ],
    name: {
      de: 'Planac-Kammweg',
      en: 'Planac ridge walk',
      it: 'Traversata delle creste di Planac',
    },
    description: {
      de: 'Ein langer Tag über zwei Gipfel und zwei Jöcher, stellenweise schmal (T3). Am Kamm gibt es weder Wasser noch Schutz vor Gewittern.',
      en: 'A long day over two summits and two saddles, narrow in places (T3). The ridge has no water and no shelter from storms.',
      it: 'Una lunga giornata su due cime e due forcelle, a tratti stretta (T3). In cresta non c’è acqua né riparo dai temporali.',
    },
  },
  {
    activity: 'hiking',
    difficulty: 'medium',
    via: ['valleyStation', 'pulpit', 'coldSpring', 'faldAlp', 'innerfald'],
    name: {
      de: 'Über die Kanzel ins Faldtal',
      en: 'Over the Kanzel into the Fald valley',
      it: 'Dalla Kanzel alla val di Fald',
    },
    description: {
      de: 'Vom Aussichtsfelsen quert der Steig zum Kaltbrünnl. Der alte Hirtenpfad zur Falder Alm ist weder markiert noch bewertet.',
      en: 'From the lookout rock the path contours to the Kaltbrünnl. The old herders’ trail to the Falder Alm is neither marked nor graded.',
      it: 'Dal belvedere il sentiero traversa fino al Kaltbrünnl. La vecchia traccia dei pastori per la Falder Alm non è segnata né classificata.',
    },
  },
];
