export const planner = {
  title: 'Plan a route',
  editing: 'Editing “{{name}}”',
  openFailed: 'This route could not be opened',
  draftRestored: 'Draft restored',
  draftCorrupt: 'Your last draft could not be read.',
  undo: 'Undo',
  redo: 'Redo',
  startAtPosition: 'Start at my position',
  hint: {
    start: 'Tap the map to set your start',
    next: 'Now tap where you want to go',
    gestures:
      'Tap the map to add a point, or the line to insert one. Tap a point to move or delete it.',
  },
  mode: {
    nextSegment: 'Next segment',
    arrivingSegment: 'Way to this point',
    routed: 'Routed',
    hand: 'Hand',
  },
  profile: {
    title: 'Routing profile',
    hike: 'Prefers waymarked paths.',
    mtb: 'Tracks uphill, trails downhill, and no cycling bans.',
    road: 'Paved ways only.',
  },
  rules: {
    limit: 'Hardest grade allowed',
    upTo: 'Max. {{grade}}',
    viaFerrata: 'Via ferrata',
    date: 'Day of the outing',
    dateHint: 'Ways that are closed on this day are avoided.',
  },
  harderWay: {
    grade: 'The direct way ({{distance}}) has {{gradeDistance}} of {{grade}}. Use it?',
    viaFerrata:
      'The direct way ({{distance}}) has {{gradeDistance}} of via ferrata, for which you need a set and a helmet. Use it?',
    accept: 'Use it',
  },
  point: {
    name: 'Point {{number}}',
    moveHint: 'To move it, tap the map or hold and drag it.',
    delete: 'Delete point',
    returnHere: 'Return to this point',
  },
  menu: {
    title: 'Route options',
    closeLoop: 'Close the loop',
    openLoop: 'Open the loop',
    reverse: 'Reverse direction',
    clear: 'Delete all points',
  },
  notice: {
    offline: 'You are offline. Outside downloaded regions, lines are straight.',
    unknownAccess:
      'This region was downloaded with an older version. Its bans, closures and grades are unknown until you are online.',
    unrouted_one: 'One segment is a straight line and follows no path.',
    unrouted_other: '{{count}} segments are straight lines and follow no path.',
    routeNow: 'Find paths',
    steep: 'Marked red: {{distance}} off path on slopes over\u00a035°.',
    pointMoved: 'Point {{number}} was moved {{distance}} onto a suitable path.',
    pointOffPath:
      'Point {{number}} is {{distance}} from a suitable path. That stretch is a straight line.',
    draftWriteFailed: 'Your draft cannot be stored. Free up some storage.',
  },
  failure: {
    unavailable: 'Routing did not respond, so the dotted line is straight.',
    notFoundOffline:
      'No way was found in your downloaded regions, so the dotted line is straight. Try a point in between.',
    noPathNearby:
      'Point {{number}} has no suitable path within {{distance}}. Move it, or draw this part by hand.',
    noConnection:
      'No route from point {{from}} to point {{to}}: the ways are not connected, too hard or not permitted.',
    closed:
      '{{closure}}: no other way leads from point {{from}} to point {{to}}. Choose another day or another point.',
    legTooLong:
      'Points {{from}} and {{to}} are more than {{distance}} apart. Tap the line to add a point between them.',
  },
  save: {
    title: 'Save route',
    saveChanges: 'Save changes',
    saveAsNew: 'Save as new',
    replace: 'Replace the original',
    stillRouting: 'The route is still being calculated. You can save in a moment.',
    copyName: '{{name}} (edited)',
    originalKept: 'This becomes a new route. “{{name}}” stays as it is.',
    failedSegments_one: 'One segment could not be routed and is saved as a straight line.',
    failedSegments_other: '{{count}} segments could not be routed and are saved as straight lines.',
  },
  clear: {
    title: 'Delete all points?',
    message: 'You start again with an empty plan. Your saved routes stay as they are.',
  },
  leave: {
    title: 'Leave without saving?',
    message: 'You can keep this plan as a draft and continue it later.',
    clearedMessage: 'You can keep the points that you deleted as a draft.',
    keep: 'Keep draft',
  },
  otherDraft: {
    title: 'You have an unsaved draft',
    message: 'Editing this route replaces the draft.',
    editMessage: 'It holds your changes to “{{name}}”.',
    continue: 'Continue draft',
    discard: 'Discard draft',
  },
};
