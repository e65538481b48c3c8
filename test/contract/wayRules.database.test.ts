import { importRouter } from '../database/importRouter';
import { describeWayRulesContract } from './wayRulesContract';
import { getElevationM, WAY_RULES_NETWORK } from './wayRulesNetwork';

describeWayRulesContract(
  "the server's router",
  await importRouter(WAY_RULES_NETWORK, getElevationM),
);
