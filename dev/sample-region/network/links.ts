import type { PlaceId } from './places';
import {
  CYCLEWAY,
  defineFootpath,
  definePath,
  defineSingletrack,
  defineViaFerrata,
  FOREST_ROAD,
  MAIN_ROAD,
  PRIVATE_ROAD,
  PROMENADE,
  SIDE_ROAD,
  SUMMER_PATH,
  UNGRADED_PATH,
  type WayType,
} from './wayTypes';

/** A chain of ways through the places in `via`. */
export interface LinkDefinition {
  type: WayType;
  via: PlaceId[];
  name?: string;
  /** The number of the marked hiking route. */
  ref?: string;
}

/** Ways are laid out in this order, and each keeps its distance from the earlier ones. */
export const LINKS: LinkDefinition[] = [
  {
    type: MAIN_ROAD,
    name: 'Larchtalstraße',
    via: [
      'valleyHead',
      'larchstein',
      'northEnd',
      'sawmill',
      'northFork',
      'oberlarch',
      'valleyStation',
      'stOswin',
    ],
  },
  {
    type: MAIN_ROAD,
    name: 'Larchtalstraße',
    via: ['stOswin', 'oswinSouth', 'faldFork', 'pradellNorth', 'pradell', 'southEnd', 'larchmund'],
  },
  { type: MAIN_ROAD, via: ['westEnd', 'valsinn', 'larchmund', 'tschengg', 'eastEnd'] },
  {
    type: CYCLEWAY,
    name: 'Larchtal-Radweg',
    via: [
      'northFork',
      'oberlarchBridge',
      'gorgeMouth',
      'sportsGround',
      'millBridge',
      'narrows',
      'pradellBridge',
    ],
  },
  { type: SIDE_ROAD, name: 'Brückenweg', via: ['oberlarch', 'oberlarchBridge'] },
  { type: SIDE_ROAD, name: 'Auenstraße', via: ['stOswin', 'sportsGround'] },
  { type: SIDE_ROAD, name: 'Mühlweg', via: ['oswinSouth', 'millBridge'] },
  { type: SIDE_ROAD, name: 'Via Pradell', via: ['pradell', 'pradellBridge'] },
  { type: SIDE_ROAD, name: 'Zirmseestraße', via: ['valleyStation', 'gorgeMouth', 'lakeParking'] },
  { type: SIDE_ROAD, name: 'Falder Straße', via: ['faldFork', 'innerfald'] },
  { type: SIDE_ROAD, name: 'Höfestraße', via: ['pradellNorth', 'pradellFarms'] },
  { type: SIDE_ROAD, name: 'Strada Planac', via: ['narrows', 'planacFarms'] },

  { type: FOREST_ROAD, ref: '12', via: ['northFork', 'forestFork', 'sunAlp', 'pastureFork'] },
  {
    type: FOREST_ROAD,
    ref: '10',
    name: 'Almenweg',
    via: ['topStation', 'pastureFork', 'larchhornHut'],
  },
  { type: FOREST_ROAD, ref: '20', via: ['innerfald', 'faldAlp', 'gamsAlp'] },
  { type: FOREST_ROAD, ref: '30', via: ['planacFarms', 'planacAlp', 'falkenHut'] },
  { type: FOREST_ROAD, ref: '5', via: ['lakeParking', 'horseAlp', 'hunterFork'] },
  { type: FOREST_ROAD, ref: '4', via: ['lakeParking', 'lakeNorth', 'lakeInn'] },
  { type: PRIVATE_ROAD, via: ['planacFarms', 'hunterFork'] },
  { type: PROMENADE, name: 'Seepromenade', via: ['lakeParking', 'lakeSouth', 'lakeInn'] },
  { type: PROMENADE, name: 'Waalweg', via: ['valleyStation', 'forestEdge', 'oswinSouth'] },

  {
    type: defineFootpath(1),
    ref: '1',
    name: 'Kapellenweg',
    via: ['stOswin', 'forestEdge', 'chapel'],
  },
  {
    type: defineFootpath(2),
    ref: '1',
    name: 'Lärchensteig',
    via: ['chapel', 'larchHut', 'oswinView', 'oswinSouth'],
  },
  { type: defineFootpath(2), ref: '2', via: ['chapel', 'pulpit', 'ferrataBase', 'topStation'] },
  { type: defineFootpath(2), ref: '2A', via: ['valleyStation', 'pulpit'] },
  {
    type: defineFootpath(2),
    ref: '3',
    name: 'Brünnlsteig',
    via: ['pulpit', 'coldSpring', 'larchHut', 'innerfald'],
  },
  {
    type: defineFootpath(2),
    ref: '4',
    name: 'Klammsteig',
    via: ['sportsGround', 'waterfall', 'lakeParking'],
  },
  { type: defineFootpath(2), ref: '4', via: ['lakeInn', 'cirque'] },
  { type: definePath(3), ref: '4', via: ['cirque', 'zirmNotch'] },
  { type: definePath(4), ref: '8A', name: 'Zirmgrat', via: ['zirmNotch', 'zirmkofel'] },
  { type: definePath(3), ref: '8', via: ['zirmHut', 'zirmkofel'] },
  { type: definePath(5), via: ['zirmNotch', 'hochgrub'] },
  {
    type: defineFootpath(2),
    ref: '8',
    name: 'Adlersteig',
    via: ['oberlarchBridge', 'eagleView', 'zirmHut'],
  },
  {
    type: defineFootpath(2),
    ref: '9',
    name: 'Zirm-Höhenweg',
    via: ['zirmHut', 'cirque', 'lakeSaddle'],
  },
  { type: defineFootpath(2), ref: '6', via: ['lakeSouth', 'lakeSaddle'] },
  { type: definePath(3), ref: '9', via: ['lakeSaddle', 'oxSaddle', 'jochnock', 'colPlanac'] },
  { type: definePath(3), ref: '7', via: ['horseAlp', 'falkenkofel'] },
  { type: definePath(6), name: 'Falkengrat', via: ['falkenkofel', 'falkenzahn'] },
  { type: defineViaFerrata(2), name: 'Falkenzahn-Klettersteig', via: ['oxSaddle', 'falkenzahn'] },
  { type: defineFootpath(2), ref: '31', via: ['falkenHut', 'oxSaddle'] },
  { type: defineFootpath(2), ref: '10', via: ['larchhornHut', 'forcella'] },
  { type: definePath(3), ref: '10', via: ['forcella', 'larchhorn'] },
  { type: definePath(4), ref: '11', via: ['forcella', 'firnegg'] },
  { type: definePath(4), ref: '22', via: ['sheepNotch', 'larchhorn', 'sassFurcia'] },
  { type: defineViaFerrata(4), name: 'Ferrata Sass Furcia', via: ['ferrataBase', 'sassFurcia'] },
  {
    type: definePath(3),
    ref: '23',
    name: 'Falder Kammweg',
    via: ['sheepNotch', 'falderKopf', 'faldSaddle'],
  },
  { type: defineFootpath(2), ref: '21', via: ['faldAlp', 'faldSaddle', 'gamsnock', 'gamsAlp'] },
  {
    type: defineFootpath(1),
    ref: '19',
    name: 'Kirchsteig',
    via: ['pradell', 'pradellFarms', 'faldChapel', 'innerfald'],
  },
  { type: defineSingletrack(2), ref: '12A', via: ['oberlarch', 'forestFork'] },
  { type: SUMMER_PATH, via: ['waterfall', 'horseAlp'] },
  { type: UNGRADED_PATH, via: ['coldSpring', 'faldAlp'] },

  { type: defineSingletrack(1), ref: '13', via: ['sunAlp', 'highPasture', 'larchhornHut'] },
  { type: defineSingletrack(1), name: 'Murmel-Trail', via: ['topStation', 'forestFork'] },
  { type: defineSingletrack(2), ref: '24', via: ['gamsAlp', 'innerfald'] },
  { type: defineSingletrack(2), ref: '14', via: ['lakeNorth', 'zirmHut'] },
  { type: defineSingletrack(3), ref: '14', name: 'Sägwies-Trail', via: ['zirmHut', 'sawmill'] },
  {
    type: defineSingletrack(3),
    ref: '31',
    name: 'Jägersteig',
    via: ['falkenHut', 'hunterFork', 'millBridge'],
  },
  { type: defineSingletrack(3), ref: '25', name: 'Gams-Trail', via: ['gamsAlp', 'pradellFarms'] },
  { type: defineSingletrack(4), ref: '32', via: ['colPlanac', 'planacAlp'] },
  { type: defineSingletrack(5), ref: '22', via: ['sheepNotch', 'faldAlp'] },
  { type: defineSingletrack(6), ref: '11', via: ['firnegg', 'highPasture'] },
];
