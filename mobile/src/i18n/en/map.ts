export const map = {
  locate: 'Show my position',
  resetNorth: 'Turn the map to north',
  plan: 'Plan',
  scale: 'Scale: {{distance}}',
  serverUnreachable: 'The map server is not responding.',
  layers: {
    title: 'Map layers',
    hiking: 'Hiking',
    mtb: 'MTB',
    premium: 'Premium maps',
    terrain: 'Terrain',
    slope: 'Slope angle',
    shadow: 'Sun and shadow',
    terrain3d: '3D view',
    legend: 'Legend',
    offlineRegions: 'Offline regions',
  },
};
