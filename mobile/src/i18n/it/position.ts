import type { position as english } from '../en/position';

export const position: typeof english = {
  title: 'La mia posizione',
  lastKnown: 'La mia ultima posizione nota',
  latitude: 'Latitudine',
  longitude: 'Longitudine',
  altitude: 'Quota',
  accuracy: 'Precisione',
  age: 'Rilevata da',
  oldFix:
    'Questa posizione è delle {{time}}: nel frattempo potresti essere altrove. A cielo aperto si aggiorna prima.',
  atLandmark: 'Presso {{name}}',
  relation: {
    north: 'a nord di',
    northEast: 'a nord-est di',
    east: 'a est di',
    southEast: 'a sud-est di',
    south: 'a sud di',
    southWest: 'a sud-ovest di',
    west: 'a ovest di',
    northWest: 'a nord-ovest di',
  },
  copy: 'Copia',
  copied: 'Coordinate copiate',
  share: 'Condividi',
  shareFailed: 'Condivisione non riuscita. Copia le coordinate.',
  call: 'Chiama il 112',
  callFailed: 'L’app Telefono non si è aperta. Componi tu il 112.',
  callHint:
    'Il 112 è gratuito. Serve campo, ma può bastare la rete di un altro operatore. Di’ dove sei, cosa è successo e quanti sono i feriti.',
  turnOn: 'Attiva',
  nextMilestone: 'Prossima tappa: {{name}}, {{distance}}, {{duration}}',
};
