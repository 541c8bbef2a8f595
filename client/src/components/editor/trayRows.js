import chunk from 'lodash/chunk';

const PER_ROW = 3;
const NEVER_FOLDED = 2 * PER_ROW;

/**
 * The tray as a flat list: a heading for each group, and its photos in rows. Beside other groups, a
 * large one shows only its first and last photo until it is opened, so that all are in reach.
 */
export function listTrayRows(groups, openedKeys) {
  return groups.flatMap((group) => {
    const { itemIds } = group;
    const [key] = itemIds;
    const isFolded =
      groups.length > 1 && itemIds.length > NEVER_FOLDED && !openedKeys.includes(key);
    const rows = isFolded
      ? [{ itemIds: [key, itemIds.at(-1)], hiddenCount: itemIds.length - 2 }]
      : chunk(itemIds, PER_ROW).map((ids) => ({ itemIds: ids }));
    return [
      { key: `heading/${key}`, group, isHeading: true },
      ...rows.map((row) => ({ ...row, key: row.itemIds[0], group })),
    ];
  });
}

/** All of `ids` from the first that is selected to the last. */
export function fillRange(ids, selectedIds) {
  const [first, last] = [selectedIds[0], selectedIds.at(-1)].map((id) => ids.indexOf(id));
  return ids.slice(first, last + 1);
}
