import PropTypes from 'prop-types';
import { memo } from 'react';
import { FlatList, Text, useWindowDimensions, View } from 'react-native';
import { Poster } from '../../drawing/posters/Poster';
import { QUALITIES } from '../../drawing/posters/prepare';
import { useNetwork } from '../../stores/network';
import { galleryStyles as styles, THUMBNAIL_WIDTH } from '../../styles/poster';
import { routeShape } from '../../utils/shapes';
import { Touchable } from '../common/Touchable';
import { useChosenInSight } from '../studio/useChosenInSight';
import { usePoster } from './usePoster';

const CELL_WIDTH = 100;

/** The screen's edge halves a design, which shows that more of them follow. */
const fitCell = (screenWidth) =>
  Math.round(screenWidth / (Math.floor(screenWidth / CELL_WIDTH) + 0.5));

const Thumbnail = memo(function DesignThumbnail({ design, route }) {
  const isOnline = useNetwork((network) => network.isOnline);
  const { poster } = usePoster(design, route, QUALITIES.thumbnail, isOnline);
  return (
    <View style={styles.picture} aria-hidden>
      {poster ? <Poster poster={poster} title={route.title} width={THUMBNAIL_WIDTH} /> : null}
    </View>
  );
});

Thumbnail.propTypes = { design: PropTypes.object.isRequired, route: routeShape.isRequired };

/** A strip of designs, each drawn with the user's own trip. */
export function Gallery({ designs, chosen, route, onChoose }) {
  const index = designs.indexOf(chosen);
  const width = fitCell(useWindowDimensions().width);
  const inSight = useChosenInSight({ x: index * width, width });
  const renderDesign = ({ item: design }) => (
    <Touchable
      role="radio"
      aria-checked={design === chosen}
      aria-label={design.name}
      style={[styles.cell, { width }]}
      onPress={() => onChoose(design)}
      testID={`design-${design.id}`}
    >
      <View style={[styles.ring, design === chosen && styles.chosenRing]}>
        <Thumbnail design={design} route={route} />
      </View>
      <Text style={[styles.name, design === chosen && styles.chosenName]} numberOfLines={1}>
        {design.name}
      </Text>
    </Touchable>
  );

  return (
    <FlatList
      {...inSight}
      horizontal
      data={designs}
      extraData={chosen}
      renderItem={renderDesign}
      getItemLayout={(_, at) => ({ index: at, length: width, offset: at * width })}
      initialScrollIndex={Math.max(0, index - 1)}
      initialNumToRender={5}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
      testID="poster-gallery"
    />
  );
}

Gallery.propTypes = {
  designs: PropTypes.array.isRequired,
  chosen: PropTypes.object.isRequired,
  route: routeShape.isRequired,
  onChoose: PropTypes.func.isRequired,
};
