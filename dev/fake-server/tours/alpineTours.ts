import type { SampleTour } from './sampleTour';

export const ALPINE_TOURS: SampleTour[] = [
  {
    activity: 'skiTouring',
    difficulty: 'easy',
    rating: [4.2, 64],
    via: ['innerfald', 'faldAlp', 'gamsAlp', 'faldAlp', 'innerfald'],
    name: {
      de: 'Skitour zur Gamsnockalm',
      en: 'Ski tour to the Gamsnockalm',
      it: 'Scialpinismo alla Gamsnockalm',
    },
    description: {
      de: 'Eine Einsteigertour auf dem verschneiten Almweg. Lies auch hier den Lawinenbericht: Der Weg quert unter steileren Hängen.',
      en: 'A beginners’ tour on the snowed-in farm track. Read the avalanche bulletin even so: the track passes below steeper slopes.',
      it: 'Una gita per principianti sulla strada innevata della malga. Leggi comunque il bollettino valanghe: si passa sotto pendii più ripidi.',
    },
  },
  {
    activity: 'skiTouring',
    difficulty: 'medium',
    rating: [4.6, 91],
    via: ['planacFarms', 'planacAlp', 'colPlanac', 'planacAlp', 'planacFarms'],
    name: { de: 'Col Planac mit Ski', en: 'Col Planac on skis', it: 'Col Planac con gli sci' },
    description: {
      de: 'Durch den Wald zur Malga und über weite Osthänge zum Gipfel. Nach Westwind liegt unter dem Kamm oft Triebschnee.',
      en: 'Through the forest to the malga and up wide east slopes to the summit. West wind often leaves slabs below the ridge.',
      it: 'Nel bosco fino alla malga e per ampi pendii a est fino in cima. Dopo vento da ovest, sotto la cresta si formano spesso lastroni.',
    },
  },
  {
    activity: 'skiTouring',
    difficulty: 'hard',
    rating: [4.8, 37],
    via: [
      'topStation',
      'larchhornHut',
      'forcella',
      'firnegg',
      'highPasture',
      'sunAlp',
      'northFork',
    ],
    name: {
      de: 'Firnegg-Überschreitung',
      en: 'Firnegg ski traverse',
      it: 'Traversata scialpinistica del Firnegg',
    },
    description: {
      de: 'Eine Frühjahrstour für sichere Verhältnisse. Am Grat brauchst du Steigeisen, die Nordwestflanke ist bis zu 45° steil.',
      en: 'A spring tour for stable conditions. The ridge needs crampons, and the north-west face is up to 45° steep.',
      it: 'Gita primaverile da fare con neve sicura. In cresta servono i ramponi e il versante nord-ovest arriva a 45°.',
    },
  },
  {
    activity: 'skiTouring',
    difficulty: 'medium',
    via: ['innerfald', 'faldAlp', 'faldSaddle', 'falderKopf', 'faldSaddle', 'faldAlp', 'innerfald'],
    name: { de: 'Falder Kopf mit Ski', en: 'Falder Kopf on skis', it: 'Falder Kopf con gli sci' },
    description: {
      de: 'Die schattigen Mulden unter dem Joch halten den Pulver lange. Vom Skidepot geht es zu Fuß über den Gipfelgrat.',
      en: 'The shaded bowls below the saddle keep their powder for days. Leave the skis there and follow the summit ridge on foot.',
      it: 'Le conche in ombra sotto il passo conservano a lungo la polvere. Dal deposito sci si segue a piedi la cresta sommitale.',
    },
  },
  {
    activity: 'climbing',
    difficulty: 'hard',
    rating: [4.9, 118],
    via: [
      'topStation',
      'ferrataBase',
      'sassFurcia',
      'larchhorn',
      'forcella',
      'larchhornHut',
      'topStation',
    ],
    name: {
      de: 'Ferrata Sass Furcia',
      en: 'Sass Furcia via ferrata',
      it: 'Ferrata del Sass Furcia',
    },
    description: {
      de: 'Ein kraftraubender Klettersteig (D) über den Westpfeiler, ohne Notausstieg. Helm, Gurt und Klettersteigset sind Pflicht.',
      en: 'A strenuous via ferrata (D) up the west pillar, with no escape route. Helmet, harness and a via ferrata set are essential.',
      it: 'Ferrata atletica (D) sul pilastro ovest, senza vie di fuga. Casco, imbrago e set da ferrata sono indispensabili.',
    },
  },
  {
    activity: 'climbing',
    difficulty: 'medium',
    rating: [4.5, 66],
    via: ['falkenHut', 'oxSaddle', 'falkenzahn', 'oxSaddle', 'falkenHut'],
    name: {
      de: 'Falkenzahn-Klettersteig',
      en: 'Falkenzahn via ferrata',
      it: 'Ferrata del Falkenzahn',
    },
    description: {
      de: 'Ein luftiger, gut gesicherter Grat (B) über dem Ochsenjöchl. Du steigst auf demselben Weg ab, rechne also mit Gegenverkehr.',
      en: 'An airy, well protected ridge (B) above the Ochsenjöchl. You descend the same way, so expect oncoming climbers.',
      it: 'Una cresta aerea e ben attrezzata (B) sopra l’Ochsenjöchl. Si scende per la stessa via, quindi aspettati incroci.',
    },
  },
  {
    activity: 'climbing',
    difficulty: 'hard',
    via: ['horseAlp', 'falkenkofel', 'falkenzahn', 'oxSaddle', 'falkenHut'],
    name: { de: 'Falkengrat', en: 'Falken ridge', it: 'Cresta dei Falken' },
    description: {
      de: 'Ungesicherte Gratkletterei im zweiten Grad (T6), teils brüchig. Nur mit alpiner Erfahrung und bei stabilem Wetter.',
      en: 'Unprotected grade II ridge climbing (T6), loose in places. Only with alpine experience and in settled weather.',
      it: 'Arrampicata di secondo grado in cresta, non attrezzata (T6) e a tratti friabile. Solo con esperienza alpinistica e tempo stabile.',
    },
  },
];
