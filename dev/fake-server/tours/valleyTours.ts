import type { SampleTour } from './sampleTour';

export const VALLEY_TOURS: SampleTour[] = [
  {
    activity: 'walking',
    difficulty: 'easy',
    rating: [4.7, 302],
    via: ['lakeInn', 'lakeNorth', 'lakeParking', 'lakeSouth', 'lakeInn'],
    name: { de: 'Rund um den Zirmsee', en: 'Around the Zirmsee', it: 'Giro dello Zirmsee' },
    description: {
      de: 'Ein bequemer Uferweg mit Bänken und Badeplätzen. Am Morgen spiegelt sich der Zirmkofel im Wasser.',
      en: 'A comfortable shore path with benches and bathing spots. In the morning the water mirrors the Zirmkofel.',
      it: 'Una comoda passeggiata lungo la riva, con panchine e spiaggette. Al mattino lo Zirmkofel si specchia nell’acqua.',
    },
  },
  {
    activity: 'walking',
    difficulty: 'easy',
    rating: [4.3, 77],
    via: ['stOswin', 'forestEdge', 'oswinSouth', 'stOswin'],
    name: {
      de: 'Oswiner Waalweg',
      en: 'St. Oswin water channel walk',
      it: 'Sentiero della roggia di St. Oswin',
    },
    description: {
      de: 'Am Waldrand folgst du dem Kanal, der früher die Wiesen bewässert hat. Auch an heißen Tagen bleibt es hier kühl.',
      en: 'Along the forest edge you follow the channel that once watered the meadows. It stays cool here even on hot days.',
      it: 'Al margine del bosco segui il canale che un tempo irrigava i prati. Qui resta fresco anche nelle giornate calde.',
    },
  },
  {
    activity: 'walking',
    difficulty: 'medium',
    via: ['innerfald', 'faldChapel', 'innerfald'],
    name: {
      de: 'Spaziergang nach Maria Fald',
      en: 'Stroll to Maria Fald',
      it: 'Passeggiata a Maria Fald',
    },
    description: {
      de: 'Über Bergwiesen zur kleinen Wallfahrtskirche. Den Schlüssel bekommst du im ersten Hof von Innerfald.',
      en: 'Across mountain meadows to the small pilgrimage church. Ask for the key at the first farm in Innerfald.',
      it: 'Tra i prati fino al piccolo santuario. La chiave si chiede al primo maso di Innerfald.',
    },
  },
  {
    activity: 'running',
    difficulty: 'easy',
    rating: [4.1, 34],
    via: ['stOswin', 'sportsGround', 'millBridge', 'oswinSouth', 'stOswin'],
    name: { de: 'Auenlauf', en: 'Meadow run', it: 'Corsa dei prati' },
    description: {
      de: 'Eine schnelle Runde auf Asphalt über zwei Brücken, gut für Intervalle.',
      en: 'A fast tarmac loop over two bridges, good for intervals.',
      it: 'Un anello veloce su asfalto con due ponti, ottimo per le ripetute.',
    },
  },
  {
    activity: 'running',
    difficulty: 'medium',
    rating: [4.5, 41],
    via: ['stOswin', 'valleyStation', 'pulpit', 'coldSpring', 'larchHut', 'chapel', 'stOswin'],
    name: { de: 'Kanzel-Trailrun', en: 'Kanzel trail run', it: 'Trail della Kanzel' },
    description: {
      de: 'Ein harter Anstieg, dann weicher Waldboden am Brünnlsteig. Am Kaltbrünnl kannst du die Flasche füllen.',
      en: 'One hard climb, then soft forest floor on the Brünnlsteig. Refill your bottle at the Kaltbrünnl.',
      it: 'Una salita dura, poi fondo morbido nel bosco sul Brünnlsteig. Al Kaltbrünnl puoi riempire la borraccia.',
    },
  },
  {
    activity: 'running',
    difficulty: 'hard',
    rating: [4.6, 19],
    via: [
      'millBridge',
      'hunterFork',
      'falkenHut',
      'oxSaddle',
      'lakeSaddle',
      'lakeSouth',
      'waterfall',
      'sportsGround',
      'millBridge',
    ],
    name: { de: 'Falkenkofel-Skyrace', en: 'Falkenkofel skyrace', it: 'Skyrace del Falkenkofel' },
    description: {
      de: 'Einmal rund um das Massiv, mit Geröll zwischen den Jöchern (T3). Stöcke und Windjacke gehören in den Rucksack.',
      en: 'Once around the massif, with scree between the saddles (T3). Carry poles and a windproof jacket.',
      it: 'Il giro completo del massiccio, con ghiaioni tra le forcelle (T3). Porta bastoncini e giacca a vento.',
    },
  },
  {
    activity: 'nordicWalking',
    difficulty: 'easy',
    rating: [4.0, 26],
    via: ['stOswin', 'forestEdge', 'valleyStation', 'gorgeMouth', 'sportsGround', 'stOswin'],
    name: { de: 'Wiesen-Parcours', en: 'Meadow course', it: 'Percorso dei prati' },
    description: {
      de: 'Auf dem Waalweg zur Talstation und am anderen Ufer zurück. Für den Asphalt lohnen sich Gummipuffer.',
      en: 'Along the water channel to the valley station and back on the other bank. Rubber tips help on the tarmac.',
      it: 'Lungo la roggia fino alla stazione a valle e ritorno sull’altra riva. Sull’asfalto sono utili i gommini.',
    },
  },
  {
    activity: 'nordicWalking',
    difficulty: 'medium',
    via: ['topStation', 'pastureFork', 'sunAlp', 'pastureFork', 'topStation'],
    name: { de: 'Sonnleit-Parcours', en: 'Sonnleit course', it: 'Percorso Sonnleit' },
    description: {
      de: 'Höhentraining auf breiten Almwegen. Teil dir die Kraft ein, denn der Rückweg steigt an.',
      en: 'Altitude training on wide farm tracks. Pace yourself, since the way back climbs.',
      it: 'Allenamento in quota su ampie sterrate. Dosa le forze, perché il ritorno è in salita.',
    },
  },
  {
    activity: 'crossCountrySkiing',
    difficulty: 'easy',
    rating: [4.4, 58],
    via: ['sportsGround', 'gorgeMouth', 'oberlarchBridge', 'gorgeMouth', 'sportsGround'],
    name: { de: 'Talloipe', en: 'Valley ski trail', it: 'Pista di fondovalle' },
    description: {
      de: 'Im Winter wird der Radweg klassisch und zum Skaten gespurt. Die Sonne erreicht den Talboden erst am späten Vormittag.',
      en: 'In winter the cycle path is groomed for classic and skating. The sun reaches the valley floor only in late morning.',
      it: 'D’inverno la ciclabile è battuta per classico e pattinato. Il sole arriva sul fondovalle solo a tarda mattina.',
    },
  },
  {
    activity: 'crossCountrySkiing',
    difficulty: 'medium',
    rating: [3.8, 15],
    via: ['millBridge', 'oberlarchBridge', 'northFork', 'oberlarchBridge', 'millBridge'],
    name: {
      de: 'Oberlarcher Sportloipe',
      en: 'Oberlarch sport trail',
      it: 'Pista sportiva di Oberlarch',
    },
    description: {
      de: 'Talein steigt die Spur stetig an, zurück läuft der Ski fast von allein. Am Ausgang der Klamm ist sie oft vereist.',
      en: 'The track rises steadily up the valley, and the skis almost run by themselves on the way back. It is often icy at the mouth of the gorge.',
      it: 'La traccia sale costante e al ritorno gli sci scorrono quasi da soli. Allo sbocco della gola è spesso ghiacciata.',
    },
  },
];
