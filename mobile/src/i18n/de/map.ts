import type { map as english } from '../en/map';

export const map: typeof english = {
  locate: 'Meinen Standort zeigen',
  resetNorth: 'Karte nach Norden drehen',
  plan: 'Planen',
  scale: 'Maßstab: {{distance}}',
  serverUnreachable: 'Der Kartenserver antwortet nicht.',
  notLoading: 'Karte lädt nicht',
  notDownloaded: '{{name}} ist hier nicht heruntergeladen.',
  coverage: {
    freeMap: 'Die Karte',
    notCovered: '{{name}} deckt dieses Gebiet nicht ab.',
    zoomIn: '{{name}} erscheint, wenn du hineinzoomst.',
    show: 'Anzeigen',
  },
  layers: {
    title: 'Kartenebenen',
    hiking: 'Wandern',
    mtb: 'MTB',
    winter: 'Winter',
    winterHint: 'Skirouten, Pisten, Loipen und Wildruhezonen',
    premium: 'Premium-Karten',
    terrain: 'Gelände',
    slope: 'Hangneigung',
    shadow: 'Sonne und Schatten',
    shadowPlanner: 'Nach Tageszeit planen',
    terrain3d: '3D-Ansicht',
    legend: 'Legende',
    offlineRegions: 'Offline-Gebiete',
  },
};
