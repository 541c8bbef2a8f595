import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import { Text, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';
import { Poster, POSTER_ASPECT } from '../../drawing/posters/Poster';
import { QUALITIES } from '../../drawing/posters/prepare';
import { capturePng, layoutWidthFor } from '../../services/device/capture';
import { posterExportStyles as styles } from '../../styles/poster';
import { text } from '../../theme';
import { routeShape } from '../../utils/shapes';
import { usePoster } from './usePoster';

const PRINT_PIXELS = 2400;
const PATIENCE_MS = 90_000;

const nextFrame = () => new Promise(requestAnimationFrame);

/** Lays the poster out at print size, behind a cover since Android draws only what is on screen. */
export function PosterExport({ design, route: latestRoute, title, onDone, onFail }) {
  const [route] = useState(latestRoute);
  const { poster, error } = usePoster(design, route, QUALITIES.print);
  const [loadedCount, setLoadedCount] = useState(0);
  const isWhole = poster !== null && loadedCount >= poster.pictureCount;
  const leftOutCount = poster?.leftOutCount;
  const sheet = useRef(null);
  const [finish, fail] = [useLatestCallback(onDone), useLatestCallback(onFail)];
  const width = layoutWidthFor(PRINT_PIXELS);

  useEffect(() => {
    if (error) fail(error);
    const timer = setTimeout(() => fail(new Error('It took too long to draw.')), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [error, fail]);

  useEffect(() => {
    let isWanted = isWhole;
    async function print() {
      // A phone mounts and paints a frame after React has rendered.
      await nextFrame().then(nextFrame);
      if (!isWanted) return;
      const png = await capturePng(sheet.current);
      if (isWanted) finish({ ...png, leftOutCount });
      else png.release();
    }
    if (isWhole) print().catch((failure) => isWanted && fail(failure));
    return () => {
      isWanted = false;
    };
  }, [isWhole, leftOutCount, finish, fail]);

  return (
    <View style={styles.layer}>
      {poster ? (
        <View
          ref={sheet}
          collapsable={false}
          aria-hidden
          style={[styles.sheet, { width, height: width / POSTER_ASPECT }]}
          testID="print-sheet"
        >
          <Poster
            poster={poster}
            title={title}
            width={width}
            onPictureLoad={() => setLoadedCount((count) => count + 1)}
          />
        </View>
      ) : null}
      <View style={styles.cover}>
        <ActivityIndicator size="large" aria-hidden />
        <Text role="status" style={text.heading}>
          Making your poster…
        </Text>
      </View>
    </View>
  );
}

PosterExport.propTypes = {
  design: PropTypes.object.isRequired,
  route: routeShape.isRequired,
  title: PropTypes.string.isRequired,
  onDone: PropTypes.func.isRequired,
  onFail: PropTypes.func.isRequired,
};
