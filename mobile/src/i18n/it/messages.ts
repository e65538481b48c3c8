import { analysis } from './analysis';
import { backup } from './backup';
import { common } from './common';
import { guidance } from './guidance';
import { hazards } from './hazards';
import { legend } from './legend';
import { map } from './map';
import { offline } from './offline';
import { places } from './places';
import { planner } from './planner';
import { position } from './position';
import { power } from './power';
import { pro } from './pro';
import { recording } from './recording';
import { rerouting } from './rerouting';
import { routes } from './routes';
import { settings } from './settings';
import { terrain } from './terrain';
import { tours } from './tours';

export const it = {
  analysis,
  backup,
  common,
  guidance,
  hazards,
  legend,
  map,
  offline,
  places,
  planner,
  position,
  power,
  pro,
  recording,
  rerouting,
  routes,
  settings,
  terrain,
  tours,
};
