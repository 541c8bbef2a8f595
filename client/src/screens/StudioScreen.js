import PropTypes from 'prop-types';
import { useState } from 'react';
import { Page } from '../components/common/Page';
import { StudioTile } from '../components/studio/StudioTile';
import { TripChooser } from '../components/studio/TripChooser';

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
