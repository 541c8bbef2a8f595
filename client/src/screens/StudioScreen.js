import PropTypes from 'prop-types';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { Icon } from '../components/common/Icon';
import { Page } from '../components/common/Page';
import { Touchable } from '../components/common/Touchable';
import { TileArt } from '../components/studio/TileArt';
import { TripChooser } from '../components/studio/TripChooser';
import { studioTileStyles as styles } from '../styles/studio';
import { text } from '../theme';

const TILES = {
  VideoMaker: {
    art: 'video',
    title: 'Route video',
    detail: 'Fly from stop to stop, with your photos on the beat.',
  },
  PosterMaker: {
    art: 'poster',
    title: 'Poster',
    detail: 'Your route as a print, a painted map or a collage.',
  },
  TripPage: {
    art: 'page',
    title: 'Trip page',
    detail: 'The map, the days and the photos, on one page to share.',
  },
};

function StudioTile({ art, title, detail, onPress }) {
  return (
    <Touchable style={styles.tile} onPress={onPress} testID={`studio-${art}`}>
      <View style={styles.art} aria-hidden>
        <TileArt kind={art} />
      </View>
      <View style={styles.words}>
        <Text style={text.title}>{title}</Text>
        <Text style={text.secondary}>{detail}</Text>
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

StudioTile.propTypes = {
  art: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  detail: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
};

export function StudioScreen({ navigation }) {
  const [destination, setDestination] = useState(null);

  function open(screen, params) {
    setDestination(null);
    navigation.navigate(screen, params);
  }

  return (
    <Page title="Studio" isTab scroll testID="studio">
      {Object.entries(TILES).map(([screen, tile]) => (
        <StudioTile key={screen} {...tile} onPress={() => setDestination(screen)} />
      ))}
      {destination ? (
        <TripChooser
          onChoose={(tripId) => open(destination, { tripId })}
          onPickPhotos={() => open('PhotoPicker')}
          onClose={() => setDestination(null)}
        />
      ) : null}
    </Page>
  );
}

StudioScreen.propTypes = { navigation: PropTypes.object.isRequired };
