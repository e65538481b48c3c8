import type { hazards as english } from '../en/hazards';

export const hazards: typeof english = {
  names: {
    T3: 'anspruchsvoller Bergweg, T3',
    EE: 'Steig nur für Geübte, EE',
    T4: 'alpine Passage, T4',
    T5: 'anspruchsvolle alpine Passage, T5',
    T6: 'schwierige alpine Passage, T6',
    S3: 'schwerer Trail, S3',
    S4: 'sehr schwerer Trail, S4',
    S5: 'extremer Trail, S5',
    S6: 'Tragepassage, S6',
    viaFerrata: 'Klettersteig',
    closure: 'Weg heute gesperrt',
    walkingBan: 'Durchgang verboten',
    cyclingBan: 'Radfahren verboten',
    verySteepSlope: 'sehr steiler Hang',
  },
  slope: 'Steilhang über {{degrees}}°',
  lastExit: {
    grade: 'letzter Abzweig vor {{grade}}',
    viaFerrata: 'letzter Abzweig vor Klettersteig',
  },
  poi: 'Gefahr: {{name}}',
  speech: {
    lastJunction: 'letzte Abzweigung vor der Schlüsselstelle',
    poi: 'Achtung: {{name}}.',
    warning: 'Achtung: {{hazard}}, {{distance}} lang.',
    slope: 'Steilhang, stellenweise über {{degrees}} Grad',
    laterWarning: 'Achtung, später auf der Route: {{hazard}}, {{distance}} lang.',
    atLastExit: 'An der Abzweigung dort kannst du zum letzten Mal ausweichen.',
    lastExit: 'Achtung: {{junction}}. Später folgt: {{hazard}}.',
    hardest: 'Schlüsselstelle der Route: {{hazard}}.',
    hardestWithin: 'Schlüsselstelle der nächsten {{distance}}: {{hazard}}.',
    hardestOnConnector: 'Schlüsselstelle auf dem Weg zur Route: {{hazard}}.',
    distance: 'Bis dahin hast du noch {{distance}}.',
  },
};
