/** The HTTP requests that the map library makes itself, for map views and offline packs. */
export interface MapRequestService {
  /** Authorizes the requests for premium tiles from now on. */
  setPremiumToken: (token: string) => void;
}
