import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import { Itinerary } from '../../src/components/trip/Itinerary';
import { JOURNEYS } from '../support/journeys';
import { renderInApp } from '../support/render';

jest.mock('../../src/components/photos/TripPhoto', () => ({ TripPhoto: 'TripPhoto' }));

function Showing({ route, stop }) {
  const itinerary = useRef(null);
  useEffect(() => stop && itinerary.current.showStop(stop.id), [stop]);
  return <Itinerary ref={itinerary} route={route} />;
}

const scroll = jest.spyOn(FlatList.prototype, 'scrollToOffset').mockImplementation(() => {});
beforeEach(() => scroll.mockClear());

test('a new stop is shown even if it is asked for before its row is drawn', async () => {
  const route = await JOURNEYS['a road trip']();
  renderInApp(<Showing route={await JOURNEYS['a city walk']()} />);
  screen.rerender(<Showing route={route} stop={route.stops[9]} />);
  expect(scroll).toHaveBeenCalledTimes(1);
  expect(scroll.mock.lastCall[0].offset).toBeGreaterThan(1000);
});

test('the leg before a stop shows only where the list has room for both', async () => {
  const route = await JOURNEYS['a road trip']();
  renderInApp(<Showing route={route} />);
  const [tall, short] = [600, 100].map((height) => {
    const layout = { width: 320, height };
    fireEvent(screen.getByTestId('itinerary'), 'layout', { nativeEvent: { layout } });
    screen.rerender(<Showing route={route} stop={{ ...route.stops[9] }} />);
    return scroll.mock.lastCall[0].offset;
  });
  expect(short - tall).toBe(44);
});
