import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { buildRoute } from '#core/route';
import { buildOutsiderRoute, summarize } from '#core/sharing';
import { Magnet } from '../../src/components/fridge/Magnet';
import { ExploreScreen } from '../../src/screens/ExploreScreen';
import { FridgeScreen } from '../../src/screens/FridgeScreen';
import { MyProfileScreen } from '../../src/screens/MyProfileScreen';
import { TripPageScreen } from '../../src/screens/TripPageScreen';
import { UserProfileScreen } from '../../src/screens/UserProfileScreen';
import { refreshRemote } from '../../src/stores/remote';
import { destination, press, pressLabel, type } from '../support/acting';
import { backend, callsTo, refusal, unreachable, withStandInBackend } from '../support/backend';
import { renderInApp, renderScreen } from '../support/render';
import { actAsNewUser } from '../support/trips';
import { BEN, magnet, serveToMember, makeTrip } from './fixtures';

withStandInBackend();

const bensRoute = buildOutsiderRoute(
  buildRoute(makeTrip(BEN.id, { status: 'published', visibility: 'public' })),
);
const bensSummary = summarize(bensRoute);
const profile = (fields) => ({
  ...{ person: BEN, followerCount: 0, followingCount: 2, isFollowed: false },
  ...{ trips: [bensSummary], magnetCount: 0, newestMagnets: [], ...fields },
});

describe('the trip page', () => {
  const path = `GET /trips/${bensRoute.id}`;
  function openAsVisitor() {
    backend.routes[path] = { access: 'outsider', route: bensRoute };
    backend.routes[`${path}/people`] = { people: [{ ...BEN, inviteState: 'accepted' }] };
    // A missing picture would be asked for again, and its answer would count as a reconnection.
    for (const id of Object.keys(bensRoute.items)) {
      for (const size of ['thumb', 'full']) {
        backend.routes[`${path}/media/${id}?size=${size}`] = () => new Response('jpeg');
      }
    }
    renderScreen(TripPageScreen, {
      params: { tripId: bensRoute.id },
      leadsTo: ['UserProfile', 'SignIn'],
    });
  }

  test('shows a visitor the figures, the photos and who went, and nothing to edit', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    openAsVisitor();
    expect(await screen.findByTestId('figure-stops')).toHaveTextContent('2stops');
    expect(screen.getByTestId('page-title')).not.toHaveProp('numberOfLines');
    expect(screen.queryByLabelText('Edit')).not.toBeOnTheScreen();
    expect(screen.queryByTestId('visibility-chip')).not.toBeOnTheScreen();

    await pressLabel('Share link');
    expect(share.mock.lastCall[0].message).toMatch(`/trips/${bensRoute.id}`);
    await press('Photos');
    fireEvent.press(screen.getAllByTestId('page-photo')[0]);
    await pressLabel('Next photo');
    await screen.findByText('2 of 2');
    await pressLabel('Close');
    await press('Ben');
    expect(await destination()).toEqual(['UserProfile', { handle: 'ben' }]);
  });

  test('stays through a lost connection, and goes when it is no longer shared', async () => {
    openAsVisitor();
    await screen.findByText('Spring in Italy');
    backend.routes[path] = unreachable;
    await act(refreshRemote);
    expect(screen.getByText('Spring in Italy')).toBeOnTheScreen();
    // The first read and three tries, although the page's other route kept answering.
    expect(callsTo(path)).toHaveLength(4);

    backend.routes[path] = refusal(404);
    await act(refreshRemote);
    await screen.findByText('Not available');
    backend.routes[path] = unreachable;
    await act(refreshRemote);
    expect(screen.queryByText('Spring in Italy')).not.toBeOnTheScreen();
    await press('Sign in');
    expect(await destination()).toEqual(['SignIn', null]);
  });

  test('asks its owner before it finishes a Live Trip, and then offers Publish', async () => {
    const trip = makeTrip(actAsNewUser().id, { status: 'live', visibility: 'followers' });
    const change = serveToMember(trip);
    const finish = `POST /trips/${trip.id}/finish`;
    backend.routes[finish] = () => change({ status: 'draft' });
    renderScreen(TripPageScreen, { params: { tripId: trip.id } });
    await press('Finish trip');
    await screen.findByText(/Your followers see it again only once you publish it/);
    expect(callsTo(finish)).toEqual([]);
    await press('Finish');
    expect(await screen.findByTestId('publish')).toBeEnabled();
  });

  test('gives its owner the visibility chip and Edit', async () => {
    const trip = makeTrip(actAsNewUser().id);
    serveToMember(trip);
    renderScreen(TripPageScreen, { params: { tripId: trip.id }, leadsTo: ['TripEditor'] });
    await press('Private');
    await screen.findByText('Who can see it');
    await pressLabel('Close');
    await pressLabel('Edit');
    expect(await destination()).toEqual(['TripEditor', { tripId: trip.id }]);
  });
});

test('following a traveller shows at once, and their trips open', async () => {
  actAsNewUser();
  const showing = (fields) => void (backend.routes['GET /people/ben'] = profile(fields));
  showing({ trips: [] });
  backend.routes['PUT /people/ben/follow'] = () => showing({ isFollowed: true, followerCount: 1 });
  renderScreen(UserProfileScreen, { params: { handle: 'ben' }, leadsTo: ['TripPage'] });

  await screen.findByText('No trips that you can see.');
  await press('Follow');
  await screen.findByText('Unfollow');
  expect(screen.getByTestId('profile-counts')).toHaveTextContent(
    '1 trip · 1 follower · 2 following',
  );
  await press('Spring in Italy');
  expect(await destination()).toEqual(['TripPage', { tripId: bensRoute.id }]);
});

test("one's own profile can be tried again after a failure, and leads to the Fridge", async () => {
  const person = actAsNewUser();
  backend.routes['GET /people/ana'] = unreachable;
  renderScreen(MyProfileScreen, { leadsTo: ['Fridge'] });
  await screen.findByText('You are offline');

  backend.routes['GET /people/ana'] = profile({
    person,
    magnetCount: 4,
    newestMagnets: [magnet('Rome')],
  });
  await press('Try again');
  await screen.findByText('4 magnets');
  expect(screen.queryByText('Follow')).not.toBeOnTheScreen();
  await press('Virtual Fridge');
  expect(await destination()).toEqual(['Fridge', { handle: 'ana' }]);
});

test('a magnet shows its place and its trip, if that is still there', async () => {
  const trip = { id: 'spring', title: 'Spring in Italy' };
  const magnets = [magnet('Rome', { trip }), magnet('Italy', { type: 'country', trip: null })];
  backend.routes['GET /people/ben/magnets'] = { magnets };
  renderScreen(FridgeScreen, { params: { handle: 'ben' }, leadsTo: ['TripPage'] });

  await pressLabel('Italy magnet');
  await screen.findByText('A trip that is no longer available');
  await pressLabel('Close');
  await pressLabel('Rome magnet');
  await screen.findByText('Rome, Italy');
  await press('Spring in Italy');
  expect(await destination()).toEqual(['TripPage', { tripId: 'spring' }]);
});

test('an open Fridge loses a magnet, and its sheet, when the trip goes private', async () => {
  const trip = { id: 'spring', title: 'Spring in Italy' };
  backend.routes['GET /people/ben/magnets'] = { magnets: [magnet('Rome', { trip })] };
  renderScreen(FridgeScreen, { params: { handle: 'ben' } });
  await pressLabel('Rome magnet');
  await screen.findByText('Spring in Italy');
  backend.routes['GET /people/ben/magnets'] = { magnets: [] };
  await screen.findByText('No magnets');
  expect(screen.queryByText('Spring in Italy')).not.toBeOnTheScreen();
});

test("the smallest magnet's name can be read", () => {
  renderInApp(<Magnet magnet={magnet('Rome')} size={86} />);
  expect(screen.getByText('Rome')).toHaveStyle({ fontSize: 11 });
});

test('a former buddy takes their photos out from their profile', async () => {
  backend.routes['GET /people/ana'] = profile({ person: actAsNewUser() });
  const listing = (trips) => void (backend.routes['GET /me/left-trips'] = { trips });
  listing([{ tripId: 'spring', title: null, owner: BEN, itemCount: 3 }]);
  backend.routes['DELETE /me/left-trips/spring'] = () => listing([]);
  renderScreen(MyProfileScreen);
  await pressLabel('Take out your photos from Ben’s trip');
  await screen.findByText('Take out your 3 photos?');
  await press('Take out for good');
  await waitFor(() => expect(screen.queryByTestId('left-trips')).not.toBeOnTheScreen());
  expect(callsTo('DELETE /me/left-trips/spring')).toHaveLength(1);
});

test('Explore loads page after page, and finds a handle', async () => {
  actAsNewUser();
  const page = (title, next) => ({
    trips: [{ ...bensSummary, id: title, title, owner: BEN }],
    next,
  });
  Object.assign(backend.routes, {
    'GET /explore': page('Newer', '5_x'),
    'GET /explore?after=5_x': page('Older', null),
    'GET /people?q=zz': { people: [] },
    'GET /people?q=be': { people: [BEN] },
  });
  renderScreen(ExploreScreen, { leadsTo: ['UserProfile'] });
  await press('More trips');
  await waitFor(() => expect(screen.getAllByTestId('trip-tile')).toHaveLength(2));

  await type('Find a traveller', 'zz');
  await screen.findByText(/No name or handle starts with “zz”/);
  await type('Find a traveller', ' @Be');
  await press('Ben');
  expect(await destination()).toEqual(['UserProfile', { handle: 'ben' }]);
});
