import type { recording as english } from '../en/recording';

export const recording: typeof english = {
  record: 'Registra',
  status: {
    recording: 'Registrazione in corso',
    paused: 'In pausa',
    arrived: 'La registrazione termina all’arrivo',
    stopped: 'Non ancora salvata',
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
  keepRecording: 'Continua a registrare',
  incomplete:
    'Una parte di questa registrazione al momento non è leggibile. Resta sul telefono e sarà aggiunta appena possibile.',
  unsaved: {
    title: 'Registrazione non salvata',
    message:
      'La tua registrazione ({{date}}, {{distance}} in {{duration}}) non è ancora stata salvata.',
    save: 'Salvala e parti',
    continue: 'Continuala su questo percorso',
    saved: 'Registrazione salvata tra i tuoi percorsi',
  },
  resumePrompt: {
    message: '{{distance}} in {{duration}} sono al sicuro su questo telefono.',
    resume: 'Riprendi la registrazione',
  },
  save: {
    title: 'Salva la registrazione',
    defaultName: '{{activity}}, {{date}}',
    endAtDestination: 'Termina all’arrivo',
    beyondLeftOut: 'Esclude il tratto successivo di {{distance}}',
    beyondIncluded: 'Include il tratto successivo di {{distance}}',
    noPositionTitle: 'Ancora nessuna posizione GPS',
    noPositionMessage:
      'Foto e note sono al sicuro su questo telefono. Per salvarle con un percorso, riprendi la registrazione all’aperto.',
    emptyTitle: 'Ancora nulla di registrato',
    emptyMessage: 'Non c’è stato alcuno spostamento, oppure mancava una posizione GPS precisa.',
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
    uncertain: 'Posizione incerta',
    noSignal: 'Senza segnale GPS la posizione è incerta. Sarà corretta appena il segnale ritorna.',
    discardTitle: 'Scartare questo momento?',
    discardMessage: 'La foto e la nota non sono state salvate.',
    delete: 'Elimina il momento',
    deleteTitle: 'Eliminare questo momento?',
    deleteMessage: 'La foto e la nota saranno eliminate definitivamente.',
    permissionDenied: 'Consenti l’accesso a fotocamera e foto nelle impostazioni di sistema.',
    cameraUnavailable: 'La fotocamera non è disponibile. Scegli una foto.',
  },
};
