import { reorderEdit } from './PhotosSheet';

/** What this member may do with a photo, for an ActionBar. `onRemove` is told before it goes. */
export function photoActions(editor, item, onRemove) {
  const itemId = item.id;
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
      stop && {
        icon: 'arrow-up',
        label: 'Show first',
        disabled: stop.itemIds[0] === itemId,
        onPress: () => editor.edit(reorderEdit(stop, itemId, 0)),
      },
    isMine && {
      icon: 'location-outline',
      label: stop ? 'Move' : 'Place',
      onPress: () => editor.open('chooseStop', { itemIds: [itemId] }),
    },
    isMine && {
      icon: 'trash-outline',
      label: 'Remove',
      onPress() {
        onRemove();
        editor.remove([itemId]);
      },
    },
  ];
}
