export { formatList } from './lists';
export * from './normalization';
export * from './tokenization';
export { isTransposition } from './transposition';
