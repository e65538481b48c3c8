export const map = {
  locate: 'Show my position',
  resetNorth: 'Turn the map to north',
  plan: 'Plan',
  scale: 'Scale: {{distance}}',
  serverUnreachable: 'The map server is not responding.',
  premium: {
    notCovered: '{{name}} does not cover this area.',
    zoomIn: '{{name}} appears when you zoom in.',
    show: 'Show',
  },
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
