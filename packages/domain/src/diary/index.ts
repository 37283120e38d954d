export * from './entryFields';
export * from './localTime';
export * from './resolveEntry';
