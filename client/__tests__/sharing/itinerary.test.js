import { screen } from '@testing-library/react-native';
import { applyEdit, buildRoute, createTrip } from '#core/route';
import { buildOutsiderRoute } from '#core/sharing';
import { Itinerary } from '../../src/components/trip/Itinerary';
import { withStandInBackend } from '../support/backend';
import { renderInApp } from '../support/render';
import { itemOf } from '../support/trips';
import { BEN } from './fixtures';

withStandInBackend();

const inRome = (when, more) =>
  itemOf({ lat: 41.8863, lon: 12.4931, localTime: `2026-05-${when}:00`, ...more }, 'elsewhere');

test('a viewer reads what happened between stays in one place, and videos as videos', async () => {
  const items = [
    inRome('01T08:00'),
    inRome('01T08:30', { kind: 'video' }),
    ...['01T20:00', '02T09:00', '14T09:00'].map((when) => inRome(when)),
  ];
  const empty = createTrip({ id: BEN.id, ownerId: BEN.id });
  const route = buildRoute(applyEdit(empty, { type: 'addItems', items }, BEN.id));
  expect(route.legs.map((leg) => leg.isOvernight)).toEqual([false, true, false]);

  renderInApp(<Itinerary route={buildOutsiderRoute(route)} />);
  expect(await screen.findByTestId('stop-0')).toHaveTextContent(/1 photo · 1 video/);
  for (const words of ['Walking', 'Overnight', '12 days later']) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
});
