import '../support/wholeApp';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { App } from '../../App';
import { saveSession } from '../../src/services/savedSession';
import { PARIS, ROME, takePhoto } from '../finder/camera';
import { press, pressElement, pressLabel } from '../support/acting';
import { backend, unreachable, withStandInBackend } from '../support/backend';

// Only the first design, since the others have a test of their own.
jest.mock('../../src/drawing/posters/templates', () => ({
  DESIGNS: jest.requireActual('../../src/drawing/posters/templates').DESIGNS.slice(0, 1),
}));

const ANA = { id: '00000000-0000-4000-8000-000000000001', handle: 'ana', displayName: 'Ana' };
const layout = Dimensions.get('window');

withStandInBackend();

const layOut = async (testID) => {
  const view = await screen.findByTestId(testID);
  await act(async () => fireEvent(view, 'layout', { nativeEvent: { layout } }));
};

async function visit(choice, check) {
  await pressLabel('More');
  await press(choice);
  await check();
  await pressLabel('Back');
}

test('from its root and offline, the app turns library photos into a route, a page, a video and a poster', async () => {
  takePhoto('2025-05-03T10:00:00', ROME);
  takePhoto('2025-05-04T10:00:00', PARIS);
  backend.routes = new Proxy({}, { has: () => true, get: () => unreachable });
  Linking.getInitialURL.mockResolvedValue(null);
  await saveSession({ token: 'kept', user: ANA });
  render(<App />);

  await press('Pick photos');
  for (const tile of await screen.findAllByTestId('asset-tile')) await pressElement(tile);
  await press('Use 2 photos');
  await screen.findByTestId('pick-outlook');
  await press('Confirm');

  await screen.findByTestId('trip-editor');
  await layOut('route-map');
  const names = screen.getAllByTestId('stop-name').map(({ props }) => props.children);
  expect(names).toEqual(['Piazza Colonna', 'Paris City Hall']);
  expect(screen.getByTestId('map-leg-plane')).toBeOnTheScreen();

  await visit('Trip page', async () =>
    expect(await screen.findByTestId('page-title')).toHaveTextContent('Rome and Paris'),
  );
  await visit('Route video', () => screen.findByTestId('web-view'));
  await visit('Poster', async () => {
    await layOut('poster-room');
    await screen.findByTestId('poster-preview');
  });

  await pressLabel('Back');
  expect(await screen.findByTestId('trip-card')).toHaveTextContent(/Rome and Paris/);
}, 180_000);
