import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { applyEdit } from '#core/route';
import { InviteList } from '../../src/components/sharing/InviteList';
import { whatPublishEarned, whyNotPublish } from '../../src/components/sharing/publishWords';
import { SharingPanel } from '../../src/components/sharing/SharingPanel';
import { StartLiveTripButton } from '../../src/components/sharing/StartLiveTripButton';
import { useNetwork } from '../../src/stores/network';
import { refreshRemote } from '../../src/stores/remote';
import { useWorkspace } from '../../src/stores/workspace';
import { destination, press, pressElement, pressLabel } from '../support/acting';
import { backend, callsTo, refusal, unreachable, withStandInBackend } from '../support/backend';
import { renderInApp, renderScreen } from '../support/render';
import { actAsNewUser, itemOf } from '../support/trips';
import { BEN, magnet, serveToMember, makeTrip } from './fixtures';

withStandInBackend();

function openPanel({ ownerId, people, ...fields } = {}) {
  const user = actAsNewUser();
  const trip = makeTrip(ownerId ?? user.id, fields);
  const change = serveToMember(trip, people);
  const navigation = { popTo: jest.fn() };
  renderInApp(<SharingPanel tripId={trip.id} navigation={navigation} />);
  return { user, change, navigation, path: `/trips/${trip.id}` };
}

test('the owner chooses who sees the trip, publishes it, and sees what it earned', async () => {
  const { change, path } = openPanel();
  backend.routes[`PUT ${path}/visibility`] = change;
  backend.routes[`POST ${path}/publish`] = { photoCount: 10, magnets: [magnet('Rome')] };

  await press('Public');
  await screen.findByText(/Once published, it is seen by anyone/);
  await press('Publish');
  await screen.findByText('Published. You earned 1 magnet for your Fridge.');
  expect(screen.getByTestId('magnet-city')).toHaveTextContent('Rome');
});

test('Publish is disabled offline, and says so', async () => {
  openPanel();
  expect(await screen.findByTestId('publish')).toBeEnabled();
  await screen.findByText('Travel Buddies');
  act(() => useNetwork.setState({ isOnline: false }));
  expect(screen.getByTestId('publish')).toBeDisabled();
  expect(screen.getByTestId('publish-note')).toHaveTextContent(/offline/);
});

test.each([
  [{ done: 3, total: 8, isFinished: false }, 2, 'Waiting for uploads: 3 of 8 done.'],
  [
    { failedItemIds: ['a'], isFinished: false },
    2,
    '1 photo did not upload. Retry or remove to publish.',
  ],
  [{}, 0, 'A trip needs at least one stop. Add photos, or place one on the map.'],
  [{}, 1, null],
])('with uploads %j and %i stops, Publish says %j', (uploads, stopCount, words) => {
  const progress = { failedItemIds: [], isFinished: true, ...uploads };
  expect(whyNotPublish({ status: 'draft', stopCount }, progress, true)).toBe(words);
});

test('Publish says why it earned nothing', () => {
  expect(whatPublishEarned({ magnets: [], photoCount: 9 })).toMatch('this trip has 9');
  expect(whatPublishEarned({ magnets: [], photoCount: 10 })).toMatch('each place earns only one');
});

test('the sheet has the link, and neither finishes nor publishes a Live Trip', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { path } = openPanel({ status: 'live', visibility: 'public' });
  await press('Send link');
  expect(share.mock.lastCall[0].message).toMatch(path);
  expect(screen.getByTestId('publish')).toBeDisabled();
  expect(screen.queryByText('Finish trip')).not.toBeOnTheScreen();
});

test('choosing Followers says who that is', async () => {
  backend.routes['GET /people/ana'] = { followerCount: 5, approvesFollowers: false };
  const people = ['ben', 'cy', 'dee', 'eve', 'flo'].map((handle) => ({ handle }));
  backend.routes['GET /me/follows/followers'] = { people, next: null };
  openPanel({ visibility: 'followers' });
  await screen.findByText(
    /^Your followers: @ben, @cy, @dee and 2 more. Anyone with an account can/,
  );
});

test('Publish mentions the photos in the tray', async () => {
  const user = actAsNewUser();
  const items = [itemOf({}, 'elsewhere'), itemOf({}, 'elsewhere')];
  const trip = applyEdit(makeTrip(user.id), { type: 'addItems', items }, user.id);
  serveToMember(trip);
  renderInApp(<SharingPanel tripId={trip.id} navigation={{}} />);
  await screen.findByText(/“Needs placing” still has 2 photos/);
});

test('the buddy list is read again, and offline shows as it was last seen', async () => {
  const { path, navigation } = openPanel({ people: [{ ...BEN, inviteState: 'pending' }] });
  await screen.findByText('@ben · Invited');
  backend.routes[`GET ${path}/people`] = { people: [{ ...BEN, inviteState: 'accepted' }] };
  await screen.findByText('@ben · Buddy');

  screen.unmount();
  await act(refreshRemote);
  backend.routes[`GET ${path}/people`] = unreachable;
  renderInApp(<SharingPanel tripId={path.split('/').pop()} navigation={navigation} />);
  await screen.findByText(/offline, so this list may have changed/);
  expect(screen.getByText('@ben · Buddy')).toBeOnTheScreen();
});

test('the owner invites by handle, and can withdraw the invite', async () => {
  const { path } = openPanel();
  const listing = (people) => void (backend.routes[`GET ${path}/people`] = { people });
  backend.routes[`POST ${path}/people`] = ({ handle }) =>
    handle === 'ben'
      ? listing([{ ...BEN, inviteState: 'pending' }])
      : refusal(409, 'unknown_handle', 'Nobody.')();
  backend.routes[`DELETE ${path}/people/${BEN.id}`] = () => listing([]);
  const field = await screen.findByLabelText('Invite by handle');

  fireEvent.changeText(field, 'bem');
  await press('Invite');
  await screen.findByText('Nobody.');
  fireEvent.changeText(field, '@Ben');
  await press('Invite');
  await screen.findByText('@ben · Invited');
  await waitFor(() => expect(field).toHaveDisplayValue(''));

  await pressLabel('Remove @ben');
  await press('Remove');
  await waitFor(() => expect(screen.queryByText(/Remove Ben|@ben/)).not.toBeOnTheScreen());
});

test('a buddy can only leave', async () => {
  const { user, navigation, path } = openPanel({
    ownerId: BEN.id,
    people: [{ ...BEN, role: 'owner' }],
  });
  backend.routes[`DELETE ${path}/people/${user.id}`] = null;
  await screen.findByText('@ben · Owner');
  expect(screen.queryByText(/Publish|Who can see it|Invite/)).not.toBeOnTheScreen();

  await press('Leave trip');
  expect(screen.getByText(/The photos that you added stay/)).toBeOnTheScreen();
  const uploads = { [path.split('/').pop()]: { total: 3, done: 1, failedItemIds: ['c'] } };
  act(() => useWorkspace.setState({ uploads }));
  expect(await screen.findByText(/2 photos of yours would never be uploaded/)).toBeOnTheScreen();
  await press('Leave');
  await waitFor(() => expect(navigation.popTo).toHaveBeenCalledWith('Tabs'));
});

test('a declined invite goes, and an accepted one opens the editor', async () => {
  let invites = ['one', 'two'].map((tripId) => ({ tripId, title: `Trip ${tripId}`, from: BEN }));
  backend.routes['GET /invites'] = () => ({ invites });
  backend.routes['PUT /invites/one'] = () => void (invites = invites.slice(1));
  backend.routes['PUT /invites/two'] = null;
  actAsNewUser();
  renderScreen(InviteList, { leadsTo: ['TripEditor'] });

  await pressElement((await screen.findAllByText('Decline'))[0]);
  await waitFor(() => expect(screen.queryByText('Trip one')).not.toBeOnTheScreen());
  await press('Accept');
  expect(await destination()).toEqual(['TripEditor', { tripId: 'two' }]);
  expect(callsTo('PUT /invites/one')[0].body).toEqual({ answer: 'declined' });
});

test('Start Live Trip makes one, and from then on opens it', async () => {
  actAsNewUser();
  renderScreen(StartLiveTripButton, { leadsTo: ['TripEditor'] });
  await press('Start Live Trip');
  const [, { tripId }] = await destination();
  await screen.findByText('Open Live Trip', { includeHiddenElements: true });
  expect(useWorkspace.getState().summaries).toMatchObject([{ id: tripId, status: 'live' }]);
});
