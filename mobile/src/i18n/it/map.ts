import type { map as english } from '../en/map';

export const map: typeof english = {
  locate: 'Mostra la mia posizione',
  resetNorth: 'Orienta la mappa a nord',
  plan: 'Pianifica',
  scale: 'Scala: {{distance}}',
  serverUnreachable: 'Il server delle mappe non risponde.',
  notLoading: 'Mappa incompleta',
  notDownloaded: '{{name}}: non scaricata in questa zona.',
  coverage: {
    freeMap: 'La mappa',
    notCovered: '{{name}} non copre questa zona.',
    zoomIn: '{{name}} compare se ingrandisci.',
    show: 'Mostra',
  },
  layers: {
    title: 'Livelli della mappa',
    hiking: 'Escursioni',
    mtb: 'MTB',
    winter: 'Inverno',
    winterHint: 'Itinerari scialpinistici, piste, fondo e zone di quiete',
    premium: 'Mappe premium',
    terrain: 'Terreno',
    slope: 'Pendenza',
    shadow: 'Sole e ombra',
    shadowPlanner: 'Pianifica in base all’ora',
    terrain3d: 'Vista 3D',
    legend: 'Legenda',
    offlineRegions: 'Aree offline',
  },
};
