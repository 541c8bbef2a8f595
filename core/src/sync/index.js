export { changesBetween, withChanges } from './changes.js';
export { heldItemIds } from './heldItems.js';
export * from './limits.js';
