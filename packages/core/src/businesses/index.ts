export * from './categories';
export * from './clock';
export * from './hours';
export * from './schedule';
export * from './status';
export * from './tracking';
