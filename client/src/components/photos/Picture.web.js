import pLimit from 'p-limit';
import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';

const FILL = { height: '100%', position: 'absolute', width: '100%' };
// A map brings dozens of pictures at once, and starting them all in one task would stall it.
const inTurn = pLimit(6);

async function paint(canvas, uri, signal) {
  const response = await fetch(uri, { signal });
  const bitmap = await createImageBitmap(await response.blob());
  if (!signal.aborted) {
    const covering = Math.max(
      canvas.clientWidth / bitmap.width,
      canvas.clientHeight / bitmap.height,
    );
    // A screen beneath another has no size.
    const scale = Math.min(1, covering * devicePixelRatio) || 1;
    canvas.width = Math.ceil(bitmap.width * scale);
    canvas.height = Math.ceil(bitmap.height * scale);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  }
  bitmap.close();
}

/**
 * Fills its parent with an image. It is a canvas, because Chromium keeps the pixels of the last
 * thousand <img> elements, half a gigabyte, after they have scrolled away.
 */
export function Picture({ uri, contentFit, label, onError }) {
  const canvasRef = useRef(null);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    const request = new AbortController();
    inTurn(paint, canvas, uri, request.signal).then(
      () => setOutcome('drawn'),
      () => request.signal.aborted || setOutcome('failed'),
    );
    return () => {
      request.abort();
      canvas.width = 0;
    };
  }, [uri]);

  useEffect(() => {
    if (outcome === 'failed') onError();
  }, [outcome, onError]);

  return (
    <canvas
      ref={canvasRef}
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      data-testid={outcome === 'drawn' ? 'photo-picture' : undefined}
      style={{ ...FILL, objectFit: contentFit }}
    />
  );
}

Picture.propTypes = {
  uri: PropTypes.string.isRequired,
  contentFit: PropTypes.string.isRequired,
  label: PropTypes.string,
  onError: PropTypes.func.isRequired,
};
