import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Poster } from '../../posters/Poster';
import { QUALITIES } from '../../posters/prepare';
import { routeShape } from '../../utils/shapes';
import { Button } from '../common/Button';
import { MessageCard } from '../common/MessageCard';
import { Easel } from './Easel';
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
    <Easel testID="poster-easel">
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
    </Easel>
  );
}

PosterPreview.propTypes = {
  design: PropTypes.object.isRequired,
  route: routeShape.isRequired,
  title: PropTypes.string.isRequired,
};
