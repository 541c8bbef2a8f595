import PropTypes from 'prop-types';
import Svg from 'react-native-svg';
import { Drawings, PictureLoadContext, TitleContext } from './Drawings';
import { SHEET } from './outlines';

export const POSTER_ASPECT = SHEET[2] / SHEET[3];

/** A poster as `preparePoster` gave it. A new title redraws nothing but the title. */
export function Poster({ poster, title, width, onPictureLoad }) {
  return (
    <Svg width={width} height={width / POSTER_ASPECT} viewBox={SHEET.join(' ')}>
      <TitleContext value={title}>
        <PictureLoadContext value={onPictureLoad}>
          <Drawings drawings={poster.drawings} />
        </PictureLoadContext>
      </TitleContext>
    </Svg>
  );
}

Poster.propTypes = {
  poster: PropTypes.shape({ drawings: PropTypes.array }).isRequired,
  title: PropTypes.string.isRequired,
  width: PropTypes.number.isRequired,
  onPictureLoad: PropTypes.func,
};
