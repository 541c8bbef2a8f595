import { reorderEdit } from './PhotosSheet';

/**
 * What this member may do with a photo, for an ActionBar. `onRemove` is told before it goes. Moving
 * and removing take its whole stack along, unless it `isVersion`: opened from the stack's own list.
 */
export function photoActions(editor, item, { isVersion, onRemove }) {
  const itemId = item.id;
  const files = isVersion ? [itemId] : (item.stackIds ?? [itemId]);
  const itemIds = files.filter((id) => editor.isMineToEdit(editor.route.items[id]));
  const stop = editor.stopById(item.stopId);
  const isCover = editor.route.coverItemId === itemId;
  const isMine = editor.isMineToEdit(item);
  return [
    isMine && {
      icon: item.isFavorite ? 'heart' : 'heart-outline',
      label: item.isFavorite ? 'Unfavorite' : 'Favorite',
      onPress: () => editor.edit({ type: 'setFavorite', itemId, isFavorite: !item.isFavorite }),
    },
    editor.isOwner && {
      icon: isCover ? 'image' : 'image-outline',
      label: isCover ? 'Cover' : 'Set cover',
      onPress: () => editor.edit({ type: 'setCover', itemId }),
    },
    editor.isOwner &&
      !item.sameShotAs &&
      stop && {
        icon: 'arrow-up',
        label: 'Show first',
        disabled: stop.shotIds[0] === itemId,
        onPress: () => editor.edit(reorderEdit(editor.route, stop, itemId, 0)),
      },
    isMine && {
      icon: 'location-outline',
      label: stop ? 'Move' : 'Place',
      onPress: () => editor.open('chooseStop', { itemIds }),
    },
    isMine && {
      icon: 'trash-outline',
      label: 'Remove',
      onPress() {
        onRemove();
        editor.remove(itemIds);
      },
    },
  ];
}
