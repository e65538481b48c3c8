export type SamplePlaceKind =
  | 'junction'
  | 'village'
  | 'hamlet'
  | 'peak'
  | 'saddle'
  | 'hut'
  | 'chapel'
  | 'viewpoint'
  | 'waterfall'
  | 'locality'
  | 'spring'
  | 'parking'
  | 'station';

type PlaceDefinition = [kind: SamplePlaceKind, x: number, y: number, name?: string];

/** All names are invented. Peaks, saddles and huts move to fitting ground nearby. */
export const PLACES = {
  // The main valley, from north to south
  valleyHead: ['hamlet', -3400, 15_000, 'Hinterlarch'],
  larchstein: ['village', -1550, 8500, 'Larchstein'],
  northEnd: ['junction', -820, 5800],
  sawmill: ['hamlet', -400, 4700, 'Sägwies'],
  northFork: ['junction', 60, 3400],
  oberlarch: ['village', 380, 2350, 'Oberlarch'],
  oberlarchBridge: ['junction', -130, 2250],
  valleyStation: ['station', 270, 1260, 'Talstation'],
  gorgeMouth: ['parking', -520, 700],
  stOswin: ['village', 0, 0, 'St. Oswin'],
  sportsGround: ['parking', -720, -50],
  oswinSouth: ['junction', -120, -1100],
  millBridge: ['hamlet', -820, -1300, 'Mühlanger'],
  faldFork: ['junction', -170, -2150],
  narrows: ['junction', -560, -2600],
  pradellNorth: ['junction', 200, -3650],
  pradell: ['village', 900, -4800, 'Pradell'],
  pradellBridge: ['junction', 280, -4750],
  southEnd: ['junction', 1450, -5850],
  larchmund: ['village', 2300, -10_300, 'Larchmünd'],
  westEnd: ['junction', -15_900, -9000],
  valsinn: ['village', -9100, -10_700, 'Valsinn'],
  tschengg: ['village', 9000, -11_700, 'Tschengg'],
  eastEnd: ['junction', 15_900, -10_800],

  // Above St. Oswin
  forestEdge: ['junction', 330, -230],
  chapel: ['chapel', 760, -420, 'Oswinkapelle'],
  larchHut: ['hut', 900, -1080, 'Lärchenhütte'],
  oswinView: ['viewpoint', 480, -1230, 'Oswinblick'],
  coldSpring: ['spring', 1850, -350, 'Kaltbrünnl'],
  pulpit: ['viewpoint', 1050, 620, 'Kanzel'],

  // The eastern range
  topStation: ['station', 2050, 1750, 'Bergstation'],
  sunAlp: ['hut', 2350, 3400, 'Sonnleitalm'],
  forestFork: ['junction', 1250, 2500],
  pastureFork: ['junction', 2900, 2450],
  larchhornHut: ['hut', 3700, 2350, 'Larchhornhütte'],
  forcella: ['saddle', 4700, 2150, 'Forcella Larcia'],
  larchhorn: ['peak', 3900, 950, 'Larchhorn'],
  sassFurcia: ['peak', 2800, 1100, 'Sass Furcia'],
  ferrataBase: ['junction', 2100, 850],
  firnegg: ['peak', 5300, 3200, 'Firnegg'],
  highPasture: ['spring', 3900, 4400, 'Ochsenbrunn'],
  innerfald: ['hamlet', 2650, -1780, 'Innerfald'],
  faldChapel: ['chapel', 1500, -2250, 'Maria Fald'],
  faldAlp: ['hut', 4250, -1350, 'Falder Alm'],
  sheepNotch: ['saddle', 5130, -200, 'Lämmerscharte'],
  falderKopf: ['peak', 5150, -2350, 'Falder Kopf'],
  faldSaddle: ['saddle', 4200, -2920, 'Falder Joch'],
  gamsnock: ['peak', 3400, -3200, 'Gamsnock'],
  gamsAlp: ['hut', 2950, -2650, 'Gamsnockalm'],
  pradellFarms: ['hamlet', 1500, -3850, 'Oberpradell'],

  // The western range
  waterfall: ['waterfall', -1600, 1230, 'Schleierfall'],
  lakeParking: ['parking', -2520, 1470],
  lakeNorth: ['junction', -3120, 1900],
  lakeSouth: ['junction', -3350, 1330],
  lakeInn: ['hut', -3950, 1950, 'Seewirt'],
  cirque: ['spring', -4750, 3000, 'Zirmquelle'],
  zirmNotch: ['saddle', -4050, 3820, 'Zirmscharte'],
  zirmkofel: ['peak', -2900, 3650, 'Zirmkofel'],
  hochgrub: ['peak', -5550, 4400, 'Hochgrubegg'],
  zirmHut: ['hut', -2250, 3100, 'Zirmkofelhütte'],
  eagleView: ['viewpoint', -1250, 1950, 'Adlerhorst'],
  horseAlp: ['hut', -2100, 560, 'Rossbodenalm'],
  lakeSaddle: ['saddle', -4980, 980, 'Seejöchl'],
  falkenkofel: ['peak', -3700, -250, 'Falkenkofel'],
  falkenzahn: ['peak', -4600, -620, 'Falkenzahn'],
  oxSaddle: ['saddle', -4850, -1350, 'Ochsenjöchl'],
  falkenHut: ['hut', -4000, -1550, 'Falkenkofelhütte'],
  hunterFork: ['junction', -2300, -1150],
  jochnock: ['peak', -5150, -2050, 'Jochnock'],
  colPlanac: ['peak', -5150, -3400, 'Col Planac'],
  planacAlp: ['hut', -3950, -3450, 'Malga Planac'],
  planacFarms: ['hamlet', -1700, -3650, 'Planac'],

  // Off the paths
  parishChurch: ['chapel', 45, 60],
  oxPasture: ['locality', 3200, 3300, 'Ochsenböden'],
  sunnyForest: ['locality', 1200, 5000, 'Sonnwald'],
  darkForest: ['locality', -2200, -2700, 'Finsterwald'],
  larchWood: ['locality', 2500, -4900, 'Bosch de Lersc'],
  rabenegg: ['peak', 5700, 5700, 'Rabenegg'],
  grauwand: ['peak', 6500, 9000, 'Grauwandl'],
  fernerkofel: ['peak', -6300, 8000, 'Larcher Fernerkofel'],
  sassMorin: ['peak', -13_000, 1200, 'Sass Morin'],
  tschenggHorn: ['peak', 14_000, 3500, 'Tschengger Horn'],
} satisfies Record<string, PlaceDefinition>;

export type PlaceId = keyof typeof PLACES;
