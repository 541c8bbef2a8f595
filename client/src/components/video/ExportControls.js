import PropTypes from 'prop-types';
import { Text } from 'react-native';
import { exportControlsStyles as styles } from '../../styles/video';
import { text } from '../../theme';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { ShareButtons } from '../studio/ShareButtons';
import { leftOutNote } from './Preview';

/** What can be done in each state of the export. */
export function ExportControls({ project, title, progress, onExport, onCancel, onChangeOptions }) {
  const { exportState, failure, outputUri, leftOutCount } = project;
  if (exportState === 'rendering') {
    return (
      <>
        <Text style={text.heading} testID="export-progress">
          Exporting… {Math.round(progress * 100)}%
        </Text>
        <ProgressBar label="Export" progress={progress} />
        <Text style={text.secondary}>Keep this screen open until it is done.</Text>
        <Button kind="outlined" label="Cancel" onPress={onCancel} />
      </>
    );
  }
  if (exportState === 'done') {
    return (
      <>
        {leftOutCount > 0 ? <Text style={text.secondary}>{leftOutNote(leftOutCount)}</Text> : null}
        <ShareButtons file={{ uri: outputUri, title, extension: 'mp4' }} />
        <Button kind="text" label="Change and export again" onPress={onChangeOptions} />
      </>
    );
  }
  if (exportState === 'failed') {
    return (
      <>
        <Text role="alert" style={[text.label, styles.failure]} testID="export-failure">
          {failure}
        </Text>
        <Button icon="refresh" label="Retry" onPress={onExport} />
      </>
    );
  }
  return <Button icon="film-outline" label="Export" onPress={onExport} />;
}

ExportControls.propTypes = {
  project: PropTypes.object.isRequired,
  title: PropTypes.string.isRequired,
  progress: PropTypes.number.isRequired,
  onExport: PropTypes.func.isRequired,
  onCancel: PropTypes.func.isRequired,
  onChangeOptions: PropTypes.func.isRequired,
};
