export * from './bbox';
export * from './cells';
export * from './point';
export * from './polyline';
