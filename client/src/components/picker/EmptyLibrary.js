import PropTypes from 'prop-types';
import { CHOOSES_FILES } from '../../services/device/library';
import { Button } from '../common/Button';
import { MessageCard } from '../common/MessageCard';

export function EmptyLibrary({ onChoose }) {
  if (!CHOOSES_FILES) {
    return (
      <MessageCard
        icon="images-outline"
        title="No photos to pick"
        message="Photos and videos show here once they are in this phone's library."
      />
    );
  }
  return (
    <MessageCard
      icon="images-outline"
      title="Choose your trip's photos"
      message="JPEG, HEIC, PNG, WebP, AVIF, MP4 or MOV. They stay on this device until you confirm."
    >
      <Button label="Choose files" onPress={() => onChoose({})} testID="choose-files" />
      <Button
        kind="outlined"
        label="Choose a folder"
        onPress={() => onChoose({ folder: true })}
        testID="choose-folder"
      />
    </MessageCard>
  );
}

EmptyLibrary.propTypes = { onChoose: PropTypes.func.isRequired };
