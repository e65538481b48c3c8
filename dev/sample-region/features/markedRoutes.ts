import type { NetworkWay } from '../network/layOutWays';
import type { SampleOsmRelation, SampleTags } from '../osmData';

/** Each bike route runs on the ways with these names or hiking route numbers. */
const BIKE_ROUTES = [
  { route: 'bicycle', network: 'rcn', ref: 'R1', sections: ['Larchtal-Radweg'] },
  { route: 'mtb', network: 'lcn', ref: '410', sections: ['12', 'Almenweg', 'Murmel-Trail'] },
  { route: 'mtb', network: 'lcn', ref: '420', sections: ['Falder Straße', '20', 'Gams-Trail'] },
  { route: 'mtb', network: 'lcn', ref: '430', sections: ['Strada Planac', '30', 'Jägersteig'] },
];

function createRoute(ways: NetworkWay[], tags: SampleTags): SampleOsmRelation {
  return { tags: { type: 'route', ...tags }, members: ways.map((way) => ({ way, role: '' })) };
}

export function createMarkedRoutes(ways: NetworkWay[]): SampleOsmRelation[] {
  const hikingRoutes = [...new Set(ways.flatMap(({ link }) => link.ref ?? []))].map((ref) =>
    createRoute(
      ways.filter(({ link }) => link.ref === ref),
      { route: 'hiking', network: 'lwn', ref },
    ),
  );
  const bikeRoutes = BIKE_ROUTES.map(({ sections, ...tags }) =>
    createRoute(
      ways.filter(({ link }) =>
        sections.some((section) => section === link.name || section === link.ref),
      ),
      tags,
    ),
  );
  return [...hikingRoutes, ...bikeRoutes];
}
