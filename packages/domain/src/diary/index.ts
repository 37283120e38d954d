export * from './entryFields';
export * from './localTime';
