import { toByteArray } from 'base64-js';
import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import { createAtlas } from '#core/map';
import { exportFilm } from './exportFilm';
import { previewFilm } from './previewFilm';

const TASKS = { preview: previewFilm, export: exportFilm };
const FILL = { position: 'absolute', left: 0, top: 0, width: '100%', height: '100%' };

const bytesOf = (text) => (text === null ? null : toByteArray(text));

/**
 * A canvas that previews or exports a film. Its props cross the bridge to the WebView, where each
 * arrival gives them new identities: so the film is JSON, and a task reads the rest when it needs them.
 */
export function Stage(props) {
  const { task, filmJson } = props;
  const canvas = useRef(null);
  const latest = useRef(props);
  const running = useRef(Promise.resolve());
  const [sources] = useState(() => ({
    atlas: createAtlas((name) => latest.current.readPack(name).then(bytesOf)),
    readPhoto: (id) => latest.current.readPhoto(id).then(bytesOf),
    readSound: () => latest.current.readSound().then(bytesOf),
  }));

  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    latest.current.onReady();
  }, []);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const stage = { canvas: canvas.current, sources, signal, host: () => latest.current };
    running.current = running.current
      .then(() => signal.aborted || TASKS[task](JSON.parse(filmJson), stage))
      .catch((error) => signal.aborted || latest.current.onFailure(error.message));
    return () => controller.abort();
  }, [task, filmJson, sources]);

  return <canvas ref={canvas} style={FILL} data-testid="video-canvas" />;
}

Stage.propTypes = {
  task: PropTypes.oneOf(Object.keys(TASKS)).isRequired,
  filmJson: PropTypes.string.isRequired,
};
