export * from './convertGpxToFixes';
export * from './formatGpx';
export * from './GpxError';
export * from './importGpx';
export * from './parseGpx';
