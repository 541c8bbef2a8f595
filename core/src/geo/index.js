export * from './sphere.js';
export * from './nearby.js';
