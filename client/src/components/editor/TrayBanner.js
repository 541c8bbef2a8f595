import { Text, View } from 'react-native';
import { trayBannerStyles as styles } from '../../styles/editor';
import { colors, text } from '../../theme';
import { formatCount } from '../../utils/format';
import { editorShape } from '../../utils/shapes';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { TripPhoto } from '../photos/TripPhoto';

const PREVIEWS = 3;

export function TrayBanner({ editor }) {
  const { id, items } = editor.route;
  const trayItemIds = editor.route.trayItemIds.filter((itemId) => !items[itemId].sameShotAs);
  if (trayItemIds.length === 0) return null;
  return (
    <Touchable style={styles.banner} onPress={() => editor.open('tray')} testID="tray">
      <View style={styles.words}>
        <Text style={text.heading}>Needs placing</Text>
        <Text style={[text.secondary, styles.count]}>
          {formatCount(trayItemIds.length, 'photo')}
        </Text>
      </View>
      {trayItemIds.slice(0, PREVIEWS).map((itemId) => (
        <TripPhoto
          key={itemId}
          tripId={id}
          item={items[itemId]}
          size="thumb"
          style={styles.photo}
        />
      ))}
      <Icon name="chevron-forward" color={colors.warning} />
    </Touchable>
  );
}

TrayBanner.propTypes = { editor: editorShape.isRequired };
