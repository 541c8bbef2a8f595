import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { Page } from '../components/common/Page';
import { RemoteState } from '../components/common/RemoteState';
import { Editor } from '../components/editor/Editor';
import { keepTypefaces } from '../services/posters';
import { useNetwork } from '../stores/network';
import { useTrip } from '../stores/trips';
import { orLog } from '../utils/errors';
import { LoadingScreen } from './LoadingScreen';

/** Lets a browser make posters offline. A phone has the typefaces already. */
function useOfflineTypefaces() {
  const isOnline = useNetwork((network) => network.isOnline);
  useEffect(() => {
    // What fails now is tried again when the connection returns.
    if (Platform.OS === 'web' && isOnline) keepTypefaces().catch(orLog('Keeping typefaces'));
  }, [isOnline]);
}

export function TripEditorScreen({ route: { params } }) {
  const opened = useTrip(params.tripId);
  const isFocused = useIsFocused();
  useOfflineTypefaces();
  if (opened.state === 'loading') return <LoadingScreen />;
  if (opened.state === 'unavailable') {
    return (
      <Page title="Trip">
        <RemoteState query={{ error: { status: opened.isAway ? 0 : 404 } }} />
      </Page>
    );
  }
  return (
    <>
      {isFocused ? <StatusBar style="dark" /> : null}
      <Editor
        key={params.tripId}
        trip={opened.trip}
        route={opened.route}
        isOwner={opened.isOwner}
      />
    </>
  );
}

TripEditorScreen.propTypes = { route: PropTypes.object.isRequired };
