import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { editorControlsStyles as styles } from '../../styles/editor';
import { space } from '../../theme';
import { goBack } from '../../utils/goBack';
import { editorShape } from '../../utils/shapes';
import { IconButton } from '../common/IconButton';

/** The round buttons that float over the top of the map. */
export function EditorControls({ editor }) {
  const { navigation, undo, open } = editor;
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.controls, { top: insets.top + space.md }]}>
      <IconButton floating icon="arrow-back" label="Back" onPress={() => goBack(navigation)} />
      <View style={styles.gap} />
      {undo ? <IconButton floating icon="arrow-undo" label="Undo" onPress={undo} /> : null}
      <IconButton floating icon="share-outline" label="Share" onPress={() => open('share')} />
      <IconButton floating icon="ellipsis-horizontal" label="More" onPress={() => open('menu')} />
    </View>
  );
}

EditorControls.propTypes = { editor: editorShape.isRequired };
