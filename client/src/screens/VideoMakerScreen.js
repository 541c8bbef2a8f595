import PropTypes from 'prop-types';
import { TripGate } from '../components/studio/TripGate';
import { VIDEO_TITLE, VideoMaker } from '../components/video/VideoMaker';
import { useTracks } from '../stores/music';
import { useSession } from '../stores/session';
import { useVideoProject } from '../stores/videoProject';

export function VideoMakerScreen({ route: { params } }) {
  const userId = useSession((state) => state.user?.id);
  const [project, change] = useVideoProject(userId, params.tripId);
  const tracks = useTracks();
  return (
    <TripGate tripId={params.tripId} title={VIDEO_TITLE} isLoading={!project || !tracks}>
      {(route) => <VideoMaker {...{ userId, route, project, change, tracks }} />}
    </TripGate>
  );
}

VideoMakerScreen.propTypes = { route: PropTypes.object.isRequired };
