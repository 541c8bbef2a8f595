import { useEffect, useRef } from 'react';
import { listenForBack } from '../../services/device/back';

/** Takes over Back and Escape while the caller is mounted. The last one wins. */
export function useBackButton(onBack) {
  const latest = useRef(onBack);
  useEffect(() => {
    latest.current = onBack;
  });

  useEffect(() => listenForBack(() => latest.current()), []);
}
