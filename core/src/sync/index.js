export { changesBetween, withAllChanges, withChanges } from './changes.js';
export { retainedItemIds } from './retainedItems.js';
export * from './limits.js';
