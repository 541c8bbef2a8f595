import PropTypes from 'prop-types';
import { useWindowDimensions } from 'react-native';
import { largePhotoStyles as styles } from '../../styles/editor';
import { routeShape } from '../../utils/shapes';
import { TripPhoto } from '../photos/TripPhoto';

const SHARE_OF_SCREEN = 0.26;

/** The photo that a sheet asks about, large enough to tell where it was taken. */
export function LargePhoto({ route, itemId }) {
  const { height } = useWindowDimensions();
  return (
    <TripPhoto
      tripId={route.id}
      item={route.items[itemId]}
      size="full"
      contentFit="contain"
      style={[styles.photo, { height: height * SHARE_OF_SCREEN }]}
      testID="large-photo"
    />
  );
}

LargePhoto.propTypes = { route: routeShape.isRequired, itemId: PropTypes.string.isRequired };
