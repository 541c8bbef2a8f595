import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { Page } from '../components/common/Page';
import { RemoteState } from '../components/common/RemoteState';
import { Editor } from '../components/editor/Editor';
import { useOfflineTypefaces } from '../components/poster/useOfflineTypefaces';
import { useTrip } from '../stores/trips';
import { LoadingScreen } from './LoadingScreen';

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
