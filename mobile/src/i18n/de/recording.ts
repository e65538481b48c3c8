import type { recording as english } from '../en/recording';

export const recording: typeof english = {
  record: 'Aufzeichnen',
  status: {
    recording: 'Aufzeichnung läuft',
    paused: 'Pausiert',
    arrived: 'Aufzeichnung endet am Ziel',
    stopped: 'Noch nicht gespeichert',
    interrupted: 'Aufzeichnung unterbrochen',
  },
  waitingForSignal: 'Genaue GPS-Position wird gesucht. Freie Sicht zum Himmel hilft.',
  signalLost: 'Kein GPS-Signal. Die Aufzeichnung geht weiter, sobald es wieder da ist.',
  flushFailed:
    'Der Speicher ist voll. Die Aufzeichnung läuft weiter, aber gib jetzt Platz frei, damit nichts verloren geht.',
  backgroundOff:
    'Der Standort im Hintergrund ist aus. Bei ausgeschaltetem Bildschirm wird nicht aufgezeichnet.',
  turnOn: 'Einschalten',
  speed: 'Tempo',
  pause: 'Pause',
  resume: 'Weiter',
  stop: 'Stopp',
  keepRecording: 'Weiter aufzeichnen',
  incomplete:
    'Ein Teil dieser Aufzeichnung ist gerade nicht lesbar. Er bleibt auf dem Handy und wird ergänzt, sobald er wieder lesbar ist.',
  unsaved: {
    title: 'Offene Aufzeichnung',
    message:
      'Deine Aufzeichnung vom {{date}} ({{distance}} in {{duration}}) ist noch nicht gespeichert.',
    save: 'Speichern und starten',
    continue: 'Auf dieser Route fortsetzen',
    saved: 'Aufzeichnung unter „Meine Routen“ gespeichert',
  },
  resumePrompt: {
    message: '{{distance}} in {{duration}} sind auf diesem Handy gesichert.',
    resume: 'Aufzeichnung fortsetzen',
  },
  save: {
    title: 'Aufzeichnung speichern',
    defaultName: '{{activity}}, {{date}}',
    endAtDestination: 'Am Ziel beenden',
    endAtDrive: 'Vor der Heimfahrt beenden',
    beyondLeftOut: 'Die {{distance}} danach entfallen',
    beyondIncluded: 'Die {{distance}} danach zählen mit',
    noPositionTitle: 'Noch keine GPS-Position',
    noPositionMessage:
      'Deine Fotos und Notizen sind auf diesem Handy gesichert. Setze die Aufzeichnung unter freiem Himmel fort, um sie mit einer Route zu speichern.',
    emptyTitle: 'Noch nichts aufgezeichnet',
    emptyMessage: 'Du hast dich noch nicht bewegt, oder es gab keine genaue GPS-Position.',
  },
  discard: {
    title: 'Aufzeichnung verwerfen?',
    message: 'Weg, Fotos und Notizen werden endgültig gelöscht.',
  },
  moment: {
    add: 'Moment festhalten',
    title: 'Momente',
    position: 'Moment {{position}} von {{total}}',
    camera: 'Foto aufnehmen',
    library: 'Foto auswählen',
    photo: 'Foto',
    removePhoto: 'Foto entfernen',
    note: 'Notiz',
    notePlaceholder: 'Woran möchtest du dich erinnern?',
    saved: 'Moment gespeichert',
    uncertain: 'Position unsicher',
    noSignal:
      'Kein GPS-Signal, die Position ist unsicher. Sie wird korrigiert, sobald das Signal zurück ist.',
    discardTitle: 'Moment verwerfen?',
    discardMessage: 'Foto und Notiz sind noch nicht gespeichert.',
    delete: 'Moment löschen',
    deleteTitle: 'Moment löschen?',
    deleteMessage: 'Foto und Notiz werden endgültig gelöscht.',
    permissionDenied: 'Erlaube den Zugriff auf Kamera und Fotos in den Systemeinstellungen.',
    cameraUnavailable: 'Die Kamera ist nicht verfügbar. Wähle stattdessen ein Foto aus.',
  },
};
