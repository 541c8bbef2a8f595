// Keeps the signed-in account's workspace open, and holds what it shows. Screens read this through
// stores/trips and stores/uploads.
import isEqual from 'lodash/isEqual';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { openWorkspace } from '../services/sync/workspace';
import { useNetwork } from './network';
import { notify } from './notices';
import { useSession } from './session';

const SIGNED_OUT = { workspace: null, summaries: [], isListed: false, trips: {}, uploads: {} };

export const useWorkspace = create(() => SIGNED_OUT);

export const currentWorkspace = () => useWorkspace.getState().workspace;

const showIn = (table, isSame) => (tripId, entry) => {
  const entries = useWorkspace.getState()[table];
  if (isSame(entries[tripId], entry)) return;
  useWorkspace.setState({ [table]: { ...entries, [tripId]: entry } });
};

function follow({ user }) {
  if (currentWorkspace()?.userId === user?.id) return;
  currentWorkspace()?.close();
  const workspace =
    user &&
    openWorkspace(user.id, {
      isOnline: () => useNetwork.getState().isOnline,
      notify,
      showList: useWorkspace.setState,
      showTrip: showIn('trips', shallow),
      showUploads: showIn('uploads', isEqual),
    });
  useWorkspace.setState({ ...SIGNED_OUT, workspace });
  workspace?.refresh();
}

function catchUp() {
  currentWorkspace()?.wake();
  currentWorkspace()?.refresh();
}

follow(useSession.getState());
useSession.subscribe(follow);
useNetwork.subscribe(({ isOnline }) => isOnline && catchUp());
AppState.addEventListener('change', (state) => state === 'active' && catchUp());
