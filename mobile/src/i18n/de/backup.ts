import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Backup',
  hint: 'Alles sichern oder zurückholen, mit Fotos',
  heading: 'Alles in einer Datei',
  intro:
    'Forcella hat kein Konto und keine Cloud. Speichere ab und zu ein Backup und bewahre es nicht nur auf diesem Handy auf.',
  footnote:
    'Ein Backup ist eine ZIP-Datei, deren GPX-Tracks und Fotos sich auch ohne Forcella öffnen lassen. Es enthält deine Einstellungen und heruntergeladenen Touren. Die Karten der Offline-Gebiete lädst du neu herunter.',
  routeCount_one: 'Route',
  routeCount_other: 'Routen',
  photoCount_one: 'Foto',
  photoCount_other: 'Fotos',
  poiCount_one: 'POI',
  poiCount_other: 'POIs',
  ratingCount_one: 'Bewertung',
  ratingCount_other: 'Bewertungen',
  keepOpen: 'Lass Forcella geöffnet. Mit vielen Routen und Fotos dauert es einige Minuten.',
  unchanged: 'Auf diesem Handy hat sich nichts geändert.',
  save: {
    action: 'Backup speichern',
    running: 'Backup wird erstellt',
    finished: 'Backup gespeichert',
    failed: 'Backup nicht gespeichert',
    result: 'Leg eine Kopie auf einem Computer oder in deinem Cloud-Speicher ab.',
    incomplete_one:
      '{{count}} Eintrag ist auf diesem Handy nicht lesbar und fehlt im Backup. Behalte deine älteren Backups.',
    incomplete_other:
      '{{count}} Einträge sind auf diesem Handy nicht lesbar und fehlen im Backup. Behalte deine älteren Backups.',
  },
  restore: {
    action: 'Backup einspielen',
    hint: 'Ergänzt, was fehlt. Was auf diesem Handy ist, bleibt.',
    running: 'Backup wird eingespielt',
    finished: 'Backup eingespielt',
    failed: 'Backup nicht eingespielt',
    result: 'Das ist neu auf deinem Handy:',
    settings: 'Auch deine Einstellungen sind wieder da.',
    repairedRoutes_one: '{{count}} beschädigte Route wurde repariert.',
    repairedRoutes_other: '{{count}} beschädigte Routen wurden repariert.',
    tours_one: '{{count}} heruntergeladene Tour ist dazugekommen.',
    tours_other: '{{count}} heruntergeladene Touren sind dazugekommen.',
    regions_one: '{{count}} Offline-Gebiet ist pausiert, bis du seine Karte neu herunterlädst.',
    regions_other: '{{count}} Offline-Gebiete sind pausiert, bis du ihre Karten neu herunterlädst.',
    nothingNew: 'Alles aus diesem Backup ist schon auf deinem Handy.',
  },
  stop: {
    action: 'Stoppen',
    title: 'Jetzt stoppen?',
    message: 'Deine Daten bleiben, wie sie sind. Du kannst jederzeit neu starten.',
  },
  failure: {
    noSpace:
      'Der Speicher reicht nicht. Gib {{size}} auf deinem Handy frei und versuch es noch einmal.',
    notWritten:
      'Die Daten konnten nicht geschrieben werden. Gib Speicher frei und versuch es noch einmal.',
    tooLarge: 'Das Backup ist bei „{{path}}“ zu groß für Forcella. Bitte schreib dem Support.',
    unreadable:
      'Die Datei ließ sich nicht öffnen. Lade sie auf dein Handy, prüfe den freien Speicher und versuch es noch einmal.',
    notZip:
      'Das ist keine vollständige ZIP-Datei. Wähle dein Backup oder kopiere es noch einmal auf dieses Handy.',
    notBackup:
      'Diese ZIP-Datei ist kein Forcella-Backup. Einzelne GPX-Dateien importierst du unter „Meine Routen“.',
    encrypted: 'Diese ZIP-Datei hat ein Passwort. Entpacke sie und packe sie ohne Passwort neu.',
    unknownCompression:
      'Forcella kann die Komprimierung dieser ZIP-Datei nicht lesen. Entpacke sie und packe sie mit Deflate oder ohne Komprimierung neu.',
    newerVersion:
      'Dieses Backup stammt aus einer neueren Version von Forcella. Aktualisiere zuerst die App.',
    corrupt:
      '„{{path}}“ ist in diesem Backup beschädigt oder fehlt. Kopiere das Backup noch einmal oder nimm ein älteres.',
  },
};
