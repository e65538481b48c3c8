import type { recording as english } from '../en/recording';

export const recording: typeof english = {
  record: 'Registra',
  status: {
    recording: 'Registrazione in corso',
    paused: 'In pausa',
    interrupted: 'Registrazione interrotta',
  },
  waitingForSignal: 'In attesa di una posizione GPS precisa. Meglio a cielo aperto.',
  signalLost: 'Segnale GPS perso. La registrazione riprende appena ritorna.',
  flushFailed:
    'La memoria è piena. La registrazione continua, ma libera subito spazio per non perdere nulla.',
  backgroundOff: 'La posizione in background è disattivata: a schermo spento non si registra.',
  turnOn: 'Attiva',
  speed: 'Velocità',
  pause: 'Pausa',
  resume: 'Riprendi',
  stop: 'Termina',
  resumePrompt: {
    message: '{{distance}} in {{duration}} sono al sicuro su questo telefono.',
    resume: 'Riprendi la registrazione',
  },
  save: {
    title: 'Salva la registrazione',
    defaultName: '{{activity}}, {{date}}',
    emptyTitle: 'Ancora nulla di registrato',
    emptyMessage: 'Dalla partenza non è arrivata una posizione GPS precisa.',
  },
  discard: {
    title: 'Scartare la registrazione?',
    message: 'Traccia, foto e note saranno eliminate definitivamente.',
  },
  moment: {
    add: 'Aggiungi un momento',
    title: 'Momenti',
    position: 'Momento {{position}} di {{total}}',
    camera: 'Scatta una foto',
    library: 'Scegli una foto',
    photo: 'Foto',
    removePhoto: 'Rimuovi la foto',
    note: 'Nota',
    notePlaceholder: 'Che cosa vuoi ricordare?',
    saved: 'Momento salvato',
    discardTitle: 'Scartare questo momento?',
    discardMessage: 'La foto e la nota non sono state salvate.',
    delete: 'Elimina il momento',
    deleteTitle: 'Eliminare questo momento?',
    deleteMessage: 'La foto e la nota saranno eliminate definitivamente.',
    permissionDenied: 'Consenti l’accesso a fotocamera e foto nelle impostazioni di sistema.',
    cameraUnavailable: 'La fotocamera non è disponibile. Scegli una foto.',
  },
};
