export * from './line.js';
export * from './table.js';
