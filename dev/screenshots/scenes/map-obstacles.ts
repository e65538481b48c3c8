import type { Scene } from '../scene';

/** Their positions in the sample region. */
const OBSTACLES = {
  ladder: { lat: 46.51176, lon: 11.55382 },
  ford: { lat: 46.49565, lon: 11.52967 },
  barrier: { lat: 46.50958, lon: 11.47921 },
};

export const scene: Scene = {
  async runScene({ phone, captureScreenshot }) {
    for (const [name, position] of Object.entries(OBSTACLES)) {
      await phone.map.jumpTo(position, 16);
      await captureScreenshot(`map-${name}`);
    }
  },
};
