import { useCallback, useEffect, useRef, useState } from 'react';
import { loadProject, saveProject } from '../services/video/projects';
import { notify } from './notices';

/** `[project, change]` for one account's video of a trip. The project is null while it loads. */
export function useVideoProject(userId, tripId) {
  const [project, setProject] = useState(null);
  const latest = useRef(null);

  useEffect(() => {
    loadProject(userId, tripId).then((loaded) => setProject((latest.current = loaded)));
  }, [userId, tripId]);

  const change = useCallback(
    (changes) => {
      setProject((latest.current = { ...latest.current, ...changes }));
      saveProject(userId, tripId, latest.current).catch((error) =>
        notify(`Your video's options were not saved. ${error.message}`),
      );
    },
    [userId, tripId],
  );

  return [project, change];
}
