import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Poster } from '../../drawing/posters/Poster';
import { QUALITIES } from '../../drawing/posters/prepare';
import { routeShape } from '../../utils/shapes';
import { Button } from '../common/Button';
import { MessageCard } from '../common/MessageCard';
import { FittedPoster } from './FittedPoster';
import { usePoster } from './usePoster';

export function PosterPreview({ design, route, title }) {
  const [attempt, setAttempt] = useState(0);
  const { poster, error } = usePoster(design, route, QUALITIES.preview, attempt);
  if (error) {
    return (
      <MessageCard icon="image-outline" title="The poster cannot be drawn" message={error.message}>
        <Button label="Try again" onPress={() => setAttempt(attempt + 1)} />
      </MessageCard>
    );
  }
  return (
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
  );
}

PosterPreview.propTypes = {
  design: PropTypes.object.isRequired,
  route: routeShape.isRequired,
  title: PropTypes.string.isRequired,
};
