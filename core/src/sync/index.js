export { changesBetween, withChanges } from './changes.js';
export { retainedItemIds } from './retainedItems.js';
export * from './limits.js';
