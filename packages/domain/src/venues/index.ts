export * from './cityMatch';
export * from './descriptions';
export * from './diningCard/diningCard';
export * from './distance';
export * from './links';
export * from './listing';
export * from './openingStatus';
export { MINUTES_IN_WEEK } from './weekTime';
