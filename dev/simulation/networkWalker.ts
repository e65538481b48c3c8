import { getTurnAngleDeg } from '@forcella/core/geometry/angles';
import { getBearingDeg, getDistanceM } from '@forcella/core/geometry/sphere';
import type { Announcement, Decision } from '@forcella/core/guidance/announcements/announcement';
import { isStreet } from '@forcella/core/guidance/maneuvers/prominence';
import type { GuidanceDisplayState } from '@forcella/core/guidance/session/displayState';
import {
  followBranch,
  getBranchCoordinate,
  listContinuations,
  reverseBranch,
  type Branch,
  type GraphNode,
} from '@forcella/core/junctions/pathGraph';
import { findMinimum } from '@forcella/core/math/findMinimum';
import type { Coordinate } from '@forcella/core/model/track';
import { findPasses } from '@forcella/core/route-index/projection';
import type { RouteIndex } from '@forcella/core/route-index/routeIndex';
import type { Way } from '@forcella/core/ways/way';

/** A branch's direction is judged over this distance. */
const SIGHT_DISTANCE_M = 20;
/** An instruction is taken to mean a junction that lies this close to where it was placed. */
const JUNCTION_TOLERANCE_M = 6;
/** With no instruction, changing to another kind of way is as unlikely as a turn of this angle. */
const WAY_CHANGE_DEG = 40;
/** The same for leaving a street for what looks like a driveway. */
const DRIVEWAY_CHANGE_DEG = 120;
/** Nodes up to this far ahead are seen as part of the junction at hand. */
const JUNCTION_EXTENT_M = 12;
const MAP_TOLERANCE_M = 1.5;

function getBranchBearingDeg(branch: Branch): number {
  return getBearingDeg(branch.source.coordinate, followBranch(branch, SIGHT_DISTANCE_M).coordinate);
}

function getWayChangeDeg(from: Way, to: Way): number {
  if (isStreet(from) && (to.kind === 'service' || to.kind === 'driveway'))
    return DRIVEWAY_CHANGE_DEG;
  return from.kind === to.kind ? 0 : WAY_CHANGE_DEG;
}

function getInstructedAngleDeg(decision: Decision): number {
  if (decision.type === 'turnaround') return 180;
  const taken = decision.junction?.branches.find(({ isTaken }) => isTaken);
  return taken?.angleDeg ?? ('side' in decision && decision.side === 'left' ? -90 : 90);
}

/** Lists the ways through the junction at the end of `approach`, each up to its exit. */
function listPassages(approach: Branch, remainingM = 2 * JUNCTION_EXTENT_M): Branch[][] {
  return listContinuations(approach).flatMap((option) => {
    const isInternal = option.lengthM <= Math.min(JUNCTION_EXTENT_M, remainingM);
    const passages = isInternal ? listPassages(option, remainingM - option.lengthM - 1) : [];
    return [[option], ...passages.map((passage) => [option, ...passage])];
  });
}

/** Returns the branch that the line on the map takes from a junction, if it passes there. */
function findMappedBranch(line: RouteIndex, options: Branch[]): Branch | undefined {
  const locatePoint = (point: Coordinate) =>
    findPasses(line, point, MAP_TOLERANCE_M).at(0)?.distanceAlongM ?? NaN;
  return options.find((option) => {
    const ahead = getBranchCoordinate(option, SIGHT_DISTANCE_M);
    return (
      locatePoint(ahead) - locatePoint(option.source.coordinate) >
      Math.min(option.lengthM, SIGHT_DISTANCE_M) / 2
    );
  });
}

/**
 * A walker on the real ways, forbidden ones included. They set out as the banner says, take each turn
 * that was spoken, and otherwise go most nearly straight on. They look at the line on the map only at
 * a junction where they have been before, and so have gone wrong.
 */
export function createNetworkWalker(firstBranch: Branch, getShownLine: () => RouteIndex) {
  const visitedNodes = new Set<GraphNode>();
  let hasNeededMap = false;
  let branch = firstBranch;
  let distanceM = firstBranch.lengthM;
  let decisions: Decision[] = [];
  /** What remains of the way through a junction of several nodes. */
  let passage: Branch[] = [];
  const getPosition = (): Coordinate => getBranchCoordinate(branch, distanceM);

  function turnTowards(bearingDeg: number): void {
    const getErrorDeg = (option: Branch, fromM: number) =>
      Math.abs(
        getTurnAngleDeg(
          bearingDeg,
          getBearingDeg(
            getBranchCoordinate(option, fromM - 1),
            followBranch(option, fromM + SIGHT_DISTANCE_M).coordinate,
          ),
        ),
      );
    const [opposite, oppositeM] = [reverseBranch(branch), branch.lengthM - distanceM];
    if (getErrorDeg(opposite, oppositeM) < getErrorDeg(branch, distanceM))
      [branch, distanceM] = [opposite, oppositeM];
  }

  function chooseByVoice(): Branch {
    const options = listContinuations(branch);
    const next = passage.shift();
    if (next && options.includes(next)) return next;
    passage = [];
    if (options.length < 2) return options.at(0) ?? reverseBranch(branch);

    const getOffsetM = ({ coordinate }: Decision) =>
      getDistanceM(coordinate, branch.target.coordinate);
    const decision = findMinimum(
      decisions.filter((other) => getOffsetM(other) <= JUNCTION_TOLERANCE_M),
      getOffsetM,
    );
    decisions = decisions.filter((other) => other !== decision);
    const approachDeg = getBranchBearingDeg(reverseBranch(branch)) + 180;
    const targetDeg = approachDeg + (decision ? getInstructedAngleDeg(decision) : 0);
    const passages = decision ? listPassages(branch) : options.map((option) => [option]);
    const [first, ...rest] =
      findMinimum(passages, (candidate) => {
        const exit = candidate[candidate.length - 1];
        return (
          Math.abs(getTurnAngleDeg(targetDeg, getBranchBearingDeg(exit))) +
          (decision ? 0 : getWayChangeDeg(branch.edge.way, exit.edge.way))
        );
      }) ?? options;
    passage = rest;
    return first;
  }

  function chooseBranch(): Branch {
    const node = branch.target;
    const spokenBranch = chooseByVoice();
    const mappedBranch = visitedNodes.has(node)
      ? findMappedBranch(getShownLine(), listContinuations(branch))
      : undefined;
    visitedNodes.add(node);
    hasNeededMap ||= mappedBranch !== undefined && mappedBranch !== spokenBranch;
    return mappedBranch ?? spokenBranch;
  }

  return {
    hasNeededMap: () => hasNeededMap,
    handleAnnouncement(announcement: Announcement): void {
      if ('decision' in announcement)
        decisions = decisions.concat(announcement.decision, announcement.chainedDecision ?? []);
      if (announcement.type === 'connector') decisions = [];
      if (announcement.type === 'connector' || announcement.type === 'rejoined')
        turnTowards(announcement.direction.bearingDeg);
    },
    readBanner(displayState: GuidanceDisplayState): void {
      const step = 'step' in displayState ? displayState.step : displayState;
      if (step.kind === 'turnBack' || step.kind === 'departure') turnTowards(step.bearingDeg);
    },
    /** Returns the new position. */
    advancePosition(stepM: number): Coordinate {
      for (distanceM += stepM; distanceM > branch.lengthM; branch = chooseBranch())
        distanceM -= branch.lengthM;
      return getPosition();
    },
  };
}
