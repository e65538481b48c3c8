import { getPremiumHeaders } from '@forcella/core/api/premiumHeaders';

export function createFakeMapRequests() {
  let premiumToken: string | null = null;
  return {
    setPremiumToken(token: string) {
      premiumToken = token;
    },
    /** Returns the headers that MapLibre Native would add to a request for `url`. */
    getHeaders: (url: string) => getPremiumHeaders(url, premiumToken),
  };
}
