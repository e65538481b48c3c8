export type LocationAccess = 'granted' | 'approximate' | 'denied' | 'switchedOff';

/** Whether usable fixes arrive, or why they do not. */
export type Reception = 'available' | 'signalLost' | 'accessLost';
