export * from './normalization';
export * from './tokenization';
