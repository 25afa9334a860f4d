type GpxErrorReason = 'too_large' | 'not_gpx' | 'malformed_xml' | 'waypoints_only' | 'no_points';

export class GpxError extends Error {
  constructor(
    readonly reason: GpxErrorReason,
    message: string,
  ) {
    super(message);
  }
}
