import type { Access, Way } from '@forcella/core/ways/way';
import { parsePermission } from './permissions';
import type { Tags } from './tags';

const HIGHWAY_WITHOUT_CYCLING =
  /^(bridleway|footway|pedestrian|steps|via_ferrata|ladder|scramble)$/;
const RIGHT_OF_WAY_FOR_BIKES = /^(public_bridleway|restricted_byway|byway_open_to_all_traffic)$/;
const CYCLEWAY_KEYS = ['cycleway', 'cycleway:left', 'cycleway:right', 'cycleway:both'];
const CYCLEWAY_ONEWAY_KEYS = CYCLEWAY_KEYS.map((key) => `${key}:oneway`);

function parseOneway(value = ''): Access | undefined {
  if (/^(yes|true|1)$/.test(value)) return 'forward';
  if (/^(-1|reverse)$/.test(value)) return 'backward';
  return value === 'no' ? 'both' : undefined;
}

/** Reads the tags that name the mode, such as `oneway:foot` and `bicycle:backward`. */
function parseOwnDirection(tags: Tags, key: 'foot' | 'bicycle'): Access | undefined {
  if (tags[`${key}:backward`] === 'no') return 'forward';
  if (tags[`${key}:forward`] === 'no') return 'backward';
  return tags[`${key}:backward`] === 'yes' ? 'both' : parseOneway(tags[`oneway:${key}`]);
}

function getBikeDirection(tags: Tags): Access {
  const hasContraflow =
    CYCLEWAY_KEYS.some((key) => tags[key]?.startsWith('opposite')) ||
    CYCLEWAY_ONEWAY_KEYS.some((key) => tags[key] === '-1' || tags[key] === 'no');
  return (
    parseOwnDirection(tags, 'bicycle') ??
    (hasContraflow ? 'both' : parseOneway(tags.oneway)) ??
    (tags.junction === 'roundabout' ? 'forward' : 'both')
  );
}

/** A one-way trail is a gorge path or a downhill run. Elsewhere the sign is for vehicles. */
function getFootDirection(tags: Tags, isTrail: boolean): Access {
  const isBinding = isTrail || tags.highway === 'steps';
  return parseOwnDirection(tags, 'foot') ?? parseOneway(isBinding ? tags.oneway : 'no') ?? 'both';
}

/** In England and Wales, a right of way holds on a private track too. `access=no` suspends it. */
function addRightOfWay(tags: Tags): Tags {
  const { designation = '', access } = tags;
  if (access === 'no') return tags;
  if (RIGHT_OF_WAY_FOR_BIKES.test(designation)) return { foot: 'yes', bicycle: 'yes', ...tags };
  return designation === 'public_footpath' ? { foot: 'yes', ...tags } : tags;
}

export function parseWayAccess(
  wayTags: Tags,
  isTrail: boolean,
): Pick<Way, 'footAccess' | 'bikeAccess' | 'closures'> {
  const tags = addRightOfWay(wayTags);
  const { highway = '' } = tags;
  const isForMotors = highway.startsWith('motorway') || tags.motorroad === 'yes';
  const foot = parsePermission(tags, 'foot', isForMotors);
  const bike = parsePermission(tags, 'bike', isForMotors || HIGHWAY_WITHOUT_CYCLING.test(highway));
  return {
    footAccess: foot.isBanned ? 'none' : getFootDirection(tags, isTrail),
    bikeAccess: bike.isBanned || (isTrail && tags.mtb === 'no') ? 'none' : getBikeDirection(tags),
    closures: [...foot.closures, ...bike.closures],
  };
}
