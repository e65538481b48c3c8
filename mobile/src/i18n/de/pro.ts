import type { pro as english } from '../en/pro';

export const pro: typeof english = {
  title: 'Forcella Pro',
  tagline: 'Weiter als das Netz',
  benefit: {
    offline: {
      title: 'Offline navigieren',
      text: 'Lade ein Gebiet herunter: Karte und Ansagen gibt es dann auch ohne Empfang.',
    },
    terrain3d: {
      title: '3D-Ansicht',
      text: 'Sieh deine Route im echten Gelände, von allen Seiten.',
    },
    shadow: {
      title: 'Schattenplaner',
      text: 'Finde die sonnigsten Wege und die beste Startzeit.',
    },
    slope: {
      title: 'Hangneigung',
      text: 'Erkenne steiles Gelände von 10° bis 50°, bevor du losgehst.',
    },
    premiumMaps: {
      title: 'Premium-Karten',
    },
  },
  buy: 'Kaufen',
  buyFor: 'Für {{price}} kaufen',
  terms: 'Einmal kaufen. Kein Abo, kein Konto.',
  restore: 'Wiederherstellen',
  redeem: 'Code einlösen',
  unlocked: 'Forcella Pro ist freigeschaltet.',
  ended: 'Forcella Pro ist nicht mehr aktiv. Deine Routen und Gebiete bleiben erhalten.',
  pending: 'Deine Zahlung steht noch aus. Pro wird freigeschaltet, sobald der Store sie bestätigt.',
  proofRefused: {
    title: 'Kauf bestätigen',
    message:
      'Für die Premium-Karten muss der Store deinen Kauf erneut bestätigen. Das kostet nichts.',
  },
  nothingToRestore: 'Mit diesem Store-Konto wurde Forcella Pro nicht gekauft.',
  purchaseFailed:
    'Der Kauf hat nicht geklappt. Prüfe Verbindung und Zahlungsmethode und versuch es noch einmal.',
  storeUnreachable: 'Der Store ist nicht erreichbar. Prüfe deine Verbindung.',
};
