export const pro = {
  title: 'Forcella Pro',
  tagline: 'Go beyond the signal',
  benefit: {
    offline: {
      title: 'Offline navigation',
      text: 'Download a region and get maps and turn instructions with no signal.',
    },
    terrain3d: {
      title: '3D view',
      text: 'See your route on the real terrain, from every side.',
    },
    shadow: {
      title: 'Shadow planner',
      text: 'Find the sunniest paths and the best time to set off.',
    },
    slope: {
      title: 'Slope angle',
      text: 'Spot steep ground from 10° to 50° before you go.',
    },
    premiumMaps: {
      title: 'Premium maps',
    },
  },
  buy: 'Buy',
  buyFor: 'Buy for {{price}}',
  terms: 'One purchase. No subscription, no account.',
  restore: 'Restore',
  redeem: 'Redeem code',
  unlocked: 'Forcella Pro is unlocked.',
  ended: 'Forcella Pro is no longer active. Your routes and regions are kept.',
  pending: 'Your payment is pending. Pro unlocks as soon as the store confirms it.',
  proofRefused: {
    title: 'Confirm your purchase',
    message:
      'To load premium maps, the store needs to confirm your purchase again. You will not be charged.',
  },
  nothingToRestore: 'This store account has no purchase of Forcella Pro.',
  purchaseFailed:
    'The purchase did not go through. Check your connection and payment method, then try again.',
  storeUnreachable: 'The store cannot be reached. Check your connection.',
};
