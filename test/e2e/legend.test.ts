import { describe, expect, it } from 'vitest';
import { launchPhone } from './support/launchPhone';

describe('Legend', () => {
  it('opens on the grades of the chosen map and switches to the other', async () => {
    const phone = await launchPhone();
    await phone.tap('Map layers');
    await phone.tap('MTB');
    await phone.tap('Legend');
    await expect.poll(() => phone.getText(/^S[0-6] /).count()).toBe(7);

    await phone.tap('Hiking');
    await expect.poll(() => phone.getText(/^T[1-6] /).count()).toBe(6);
  });
});
