import type { hazards as english } from '../en/hazards';

export const hazards: typeof english = {
  names: {
    T3: 'sentiero impegnativo, T3',
    EE: 'sentiero per esperti, EE',
    T4: 'tratto alpino, T4',
    T5: 'tratto alpino impegnativo, T5',
    T6: 'tratto alpino difficile, T6',
    S3: 'tratto difficile, S3',
    S4: 'tratto molto difficile, S4',
    S5: 'tratto estremo, S5',
    S6: 'tratto non ciclabile, S6',
    viaFerrata: 'via ferrata',
    closure: 'sentiero chiuso oggi',
    walkingBan: 'divieto di accesso',
    cyclingBan: 'divieto per le bici',
    verySteepSlope: 'pendio molto ripido',
  },
  slope: 'pendio oltre i {{degrees}}°',
  lastExit: {
    grade: 'ultimo bivio prima del tratto {{grade}}',
    viaFerrata: 'ultimo bivio prima della ferrata',
  },
  poi: 'pericolo: {{name}}',
  speech: {
    lastJunction: 'ultimo bivio per evitare il tratto più difficile',
    poi: 'Attenzione: {{name}}.',
    warning: 'Attenzione: {{hazard}}, per {{distance}}.',
    slope: 'pendio ripido, a tratti oltre i {{degrees}} gradi',
    laterWarning: 'Attenzione, più avanti: {{hazard}}, per {{distance}}.',
    atLastExit: 'Il bivio al suo inizio è l’ultima occasione per cambiare strada.',
    lastExit: 'Attenzione: {{junction}}. Più avanti: {{hazard}}.',
    hardest: 'Parte più difficile del percorso: {{hazard}}.',
    hardestWithin: 'Parte più difficile entro {{distance}}: {{hazard}}.',
    hardestOnConnector: 'Parte più difficile per raggiungere il percorso: {{hazard}}.',
    distance: 'Inizia tra {{distance}}.',
  },
};
