export * from './app';
export * from './exercises';
export * from './health';
export * from './programs';
export * from './sessions';
