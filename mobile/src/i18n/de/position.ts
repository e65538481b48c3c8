import type { position as english } from '../en/position';

export const position: typeof english = {
  title: 'Mein Standort',
  lastKnown: 'Mein letzter bekannter Standort',
  latitude: 'Breite',
  longitude: 'Länge',
  altitude: 'Höhe',
  accuracy: 'Genauigkeit',
  age: 'Alter',
  oldFix:
    'Dieser Standort ist von {{time}} Uhr. Du kannst inzwischen woanders sein. Unter freiem Himmel kommt am schnellsten ein neuer.',
  atLandmark: 'Bei {{name}}',
  relation: {
    north: 'nördlich von',
    northEast: 'nordöstlich von',
    east: 'östlich von',
    southEast: 'südöstlich von',
    south: 'südlich von',
    southWest: 'südwestlich von',
    west: 'westlich von',
    northWest: 'nordwestlich von',
  },
  copy: 'Kopieren',
  copied: 'Koordinaten kopiert',
  share: 'Teilen',
  shareFailed: 'Das Teilen hat nicht geklappt. Kopiere stattdessen die Koordinaten.',
  call: 'Notruf 112',
  callFailed: 'Die Telefon-App ließ sich nicht öffnen. Wähle selbst die 112.',
  callHint:
    'Die 112 ist kostenlos. Sie braucht Empfang, kann aber auch fremde Netze nutzen. Sag, wo du bist, was passiert ist und wie viele verletzt sind.',
  turnOn: 'Einschalten',
  nextMilestone: 'Als Nächstes: {{name}}, {{distance}}, {{duration}}',
};
