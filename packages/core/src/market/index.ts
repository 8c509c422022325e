export * from './categories';
export * from './parsePrice';
export * from './pin';
export * from './price';
