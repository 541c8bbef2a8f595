import clamp from 'lodash/clamp';
import { useEffect } from 'react';
import { Easing } from 'react-native';
import { useStore } from 'zustand';
import { flightBetween } from '#core/map';

const MS_PER_LENGTH = 450;
const [SHORTEST_MS, LONGEST_MS] = [300, 1300];
const ease = Easing.out(Easing.cubic);

/** Moves the camera's view to each destination, frame by frame. */
export function useFlights(camera) {
  const destination = useStore(camera, (state) => state.destination);

  useEffect(() => {
    if (!destination) return undefined;
    const flight = flightBetween(camera.getState().view, destination);
    const duration = clamp(flight.length * MS_PER_LENGTH, SHORTEST_MS, LONGEST_MS);
    const start = Date.now();
    let frame;
    function step() {
      if (camera.getState().destination !== destination) return;
      const progress = (Date.now() - start) / duration;
      if (progress >= 1) {
        camera.setState({ view: destination, destination: null });
        return;
      }
      camera.setState({ view: flight.at(ease(progress)) });
      frame = requestAnimationFrame(step);
    }
    frame = requestAnimationFrame(step);
    return () => cancelAnimationFrame(frame);
  }, [camera, destination]);
}
