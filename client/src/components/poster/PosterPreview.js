import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Poster } from '../../drawing/posters/Poster';
import { QUALITIES } from '../../drawing/posters/prepare';
import { useReconnections } from '../../stores/network';
import { posterMakerStyles as styles } from '../../styles/poster';
import { routeShape } from '../../utils/shapes';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { MessageCard } from '../common/MessageCard';
import { FittedPoster } from './FittedPoster';
import { LeftOutNote } from './LeftOutNote';
import { SwapSheet } from './SwapSheet';
import { usePoster } from './usePoster';

export function PosterPreview({ design, route, title, onSwap }) {
  const [retries, setRetries] = useState(0);
  const [isSwapping, setIsSwapping] = useState(false);
  const attempt = retries + useReconnections();
  const { poster, error } = usePoster(design, route, QUALITIES.preview, attempt);
  if (error) {
    return (
      <MessageCard icon="image-outline" title="The poster cannot be drawn" message={error.message}>
        <Button label="Try again" onPress={() => setRetries(retries + 1)} />
      </MessageCard>
    );
  }
  return (
    <>
      <FittedPoster testID="poster-room">
        {(width) =>
          poster ? (
            <View
              accessible
              role="img"
              aria-label={`${design.name} poster: ${title}`}
              testID="poster-preview"
            >
              <Poster poster={poster} title={title} width={width} />
            </View>
          ) : (
            <ActivityIndicator aria-label="Drawing the poster" />
          )
        }
      </FittedPoster>
      <LeftOutNote count={poster?.leftOutCount} />
      {poster?.photos.length > 0 ? (
        <View style={styles.swap}>
          <IconButton
            floating
            icon="images-outline"
            label="Swap a photo"
            onPress={() => setIsSwapping(true)}
          />
        </View>
      ) : null}
      {poster && isSwapping ? (
        <SwapSheet {...{ route, poster, onSwap }} onClose={() => setIsSwapping(false)} />
      ) : null}
    </>
  );
}

PosterPreview.propTypes = {
  design: PropTypes.object.isRequired,
  route: routeShape.isRequired,
  title: PropTypes.string.isRequired,
  onSwap: PropTypes.func.isRequired,
};
