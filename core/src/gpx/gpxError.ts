export type GpxErrorCode =
  | 'notGpx'
  | 'truncated'
  | 'malformed'
  | 'invalidEncoding'
  | 'invalidCoordinate'
  | 'ambiguousElevation'
  | 'entityDeclaration'
  | 'tooDeep'
  | 'tooLarge'
  | 'tooManyPoints'
  | 'empty';

const MAX_RECEIVED_LENGTH = 60;

const REQUIREMENTS: Record<GpxErrorCode, string> = {
  notGpx: 'file must be XML with the root element gpx',
  truncated: 'file must close every element',
  malformed: 'markup must be well-formed',
  invalidEncoding: 'bytes must be valid in the declared encoding',
  invalidCoordinate: 'lat and lon must be decimal degrees',
  ambiguousElevation: 'ele must use a decimal point and no thousands separator',
  entityDeclaration: 'DOCTYPE must have no internal subset',
  tooDeep: 'element depth must be within the limit',
  tooLarge: 'sizeBytes must be at most 20 MB',
  tooManyPoints: 'pointCount must be at most 100,000',
  empty: 'file must hold a line of two or more points or a waypoint',
};

export class GpxError extends Error {
  readonly code: GpxErrorCode;
  /** The start of the offending value. Empty when there is none. */
  readonly received: string;

  constructor(code: GpxErrorCode, received = '') {
    const excerpt = received.slice(0, MAX_RECEIVED_LENGTH).replace(/\s+/g, ' ');
    super(excerpt ? `${REQUIREMENTS[code]}, received ${excerpt}` : REQUIREMENTS[code]);
    this.name = 'GpxError';
    this.code = code;
    this.received = excerpt;
  }
}
