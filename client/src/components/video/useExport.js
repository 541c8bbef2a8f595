import { useEffect, useRef, useState } from 'react';
import { whileAwake } from '../../services/device/awake';
import { runExport } from '../../services/video/exportJob';

const NOT_BEGUN = { stageProps: null, progress: 0 };

/** Runs exports and records how they end. An interrupted one stays saved as "rendering". */
export function useExport({ change, ...subject }) {
  const [state, setState] = useState(NOT_BEGUN);
  const controller = useRef(null);

  useEffect(() => () => controller.current?.abort(), []);

  async function start() {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    const show = (news) => signal.aborted || setState((old) => ({ ...old, ...news }));
    const onStage = (stageProps) => show({ stageProps });
    const onProgress = (progress) => show({ progress });

    setState(NOT_BEGUN);
    change({ exportState: 'rendering', failure: null });
    const outcome = await whileAwake(() =>
      runExport({ ...subject, signal, onStage, onProgress }),
    ).then(
      (result) => ({ exportState: 'done', ...result }),
      (error) => ({ exportState: 'failed', failure: error.message }),
    );
    if (!signal.aborted) change(outcome);
  }

  function cancel() {
    controller.current.abort();
    change({ exportState: 'idle' });
  }

  return { ...state, start, cancel };
}
