import { toByteArray } from 'base64-js';
import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import { createAtlas } from '#core/map';
import { exportVideo } from '../../../drawing/video/canvas/exportVideo';
import { previewVideo } from '../../../drawing/video/canvas/previewVideo';

const TASKS = { preview: previewVideo, export: exportVideo };
const FILL = { position: 'absolute', left: 0, top: 0, width: '100%', height: '100%' };

const toBytes = (text) => (text === null ? null : toByteArray(text));

/**
 * A canvas that previews or exports a storyboard. Its props cross the bridge to the WebView, where each
 * arrival gives them new identities: so the storyboard is JSON, and a task reads the rest when it needs them.
 */
export function Stage(props) {
  const { task, storyboardJson } = props;
  const canvas = useRef(null);
  const latest = useRef(props);
  const running = useRef(Promise.resolve());
  const [sources] = useState(() => ({
    atlas: createAtlas((name) => latest.current.readPack(name).then(toBytes)),
    readPhoto: (id) => latest.current.readPhoto(id).then(toBytes),
    readSound: () => latest.current.readSound().then(toBytes),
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
      .then(() => signal.aborted || TASKS[task](JSON.parse(storyboardJson), stage))
      .catch((error) => signal.aborted || latest.current.onFailure(error.message));
    return () => controller.abort();
  }, [task, storyboardJson, sources]);

  return <canvas ref={canvas} style={FILL} data-testid="video-canvas" />;
}

Stage.propTypes = {
  task: PropTypes.oneOf(Object.keys(TASKS)).isRequired,
  storyboardJson: PropTypes.string.isRequired,
};
