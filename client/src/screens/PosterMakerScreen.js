import PropTypes from 'prop-types';
import { POSTER_TITLE, PosterMaker } from '../components/poster/PosterMaker';
import { TripGate } from '../components/studio/TripGate';
import { usePosterProject } from '../stores/posterProject';

export function PosterMakerScreen({ route: { params } }) {
  const [project, change] = usePosterProject(params.tripId);
  return (
    <TripGate tripId={params.tripId} title={POSTER_TITLE} isLoading={!project}>
      {(route) => <PosterMaker route={route} project={project} change={change} />}
    </TripGate>
  );
}

PosterMakerScreen.propTypes = { route: PropTypes.object.isRequired };
