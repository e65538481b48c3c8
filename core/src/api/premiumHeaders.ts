export const PREMIUM_TILES_PATH = '/tiles/premium';

/** Only premium tiles get the token, so that other requests cannot be linked to each other. */
export function getPremiumHeaders(url: string, token: string | null): Record<string, string> {
  const isAuthorized = token !== null && url.includes(`${PREMIUM_TILES_PATH}/`);
  return isAuthorized ? { Authorization: `Bearer ${token}` } : {};
}
