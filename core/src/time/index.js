export * from './parse.js';
export * from './units.js';
export * from './zones.js';
