export * from './convertGpxToFixes';
export * from './parseGpx';
