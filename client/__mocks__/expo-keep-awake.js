// The screen stays on while any tag is held. The tags outlast `jest.resetModules()`.
export const heldTags = (globalThis.mockAwakeTags ??= new Set());

export const activateKeepAwakeAsync = async (tag) => void heldTags.add(tag);
export const deactivateKeepAwake = async (tag) => void heldTags.delete(tag);
