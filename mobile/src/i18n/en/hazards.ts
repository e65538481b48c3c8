export const hazards = {
  names: {
    T3: 'demanding mountain path, T3',
    T4: 'alpine section, T4',
    T5: 'demanding alpine section, T5',
    T6: 'difficult alpine section, T6',
    S3: 'difficult trail, S3',
    S4: 'very difficult trail, S4',
    S5: 'extreme trail, S5',
    S6: 'unrideable trail, S6',
    viaFerrata: 'via ferrata',
  },
  lastExit: {
    grade: 'no more turn-offs before {{grade}}',
    viaFerrata: 'no turn-off before the ferrata',
  },
  poi: 'danger: {{name}}',
  speech: {
    lastJunction: 'last junction to avoid the hardest part',
    poi: 'Caution: {{name}}.',
    warning: 'Caution: {{hazard}}, for {{distance}}.',
    atLastExit: 'The junction at its start is your last chance to avoid it.',
    lastExit: 'Caution: {{junction}}. Further on: {{hazard}}.',
    hardest: 'Hardest part of the route: {{hazard}}.',
    distance: 'It begins in {{distance}}.',
  },
};
