// What a buddy may do, as `(trip, edit, by)`. The owner may do everything.
export const always = () => true;
export const never = () => false;
export const toOwnCamera = (_trip, edit, by) => edit.addedBy === by;
export const toOwnItems = (trip, edit, by) =>
  (edit.itemIds ?? [edit.itemId]).every((id) => (trip.items[id]?.addedBy ?? by) === by);
