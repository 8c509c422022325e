export * from './measures';
export * from './time';
