import type { Coordinate } from '@forcella/core/model/track';

export function createFakeDevice() {
  const device = {
    appVersion: '1.0.0',
    systemDescription: 'Test OS 1',
    languageTags: ['en-GB'],
    isKeptAwake: false,
    hasMailApp: true,
    openedUrls: [] as string[],
    clipboardText: '',
    sharedTexts: [] as string[],
    getLanguageTags: (): string[] => device.languageTags,
    setKeepAwake(isEnabled: boolean) {
      device.isKeptAwake = isEnabled;
    },
    getMapsUrl: ({ lat, lon }: Coordinate) => `geo:${lat},${lon}`,
    copyText(text: string) {
      device.clipboardText = text;
    },
    shareText(text: string): Promise<void> {
      device.sharedTexts.push(text);
      return Promise.resolve();
    },
    openUrl(url: string): Promise<void> {
      if (url.startsWith('mailto:') && !device.hasMailApp)
        return Promise.reject(new Error(`No app handles ${url}`));
      device.openedUrls.push(url);
      return Promise.resolve();
    },
  };
  return device;
}
