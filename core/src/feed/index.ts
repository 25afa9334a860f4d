export * from './commentContract';
export * from './postContract';
export * from './postListContract';
export * from './textTokens';
