import PropTypes from 'prop-types';
import { Text } from 'react-native';
import { text } from '../../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before something that cannot be taken back. */
export function ConfirmSheet({ title, message, confirmLabel, busy, onConfirm, onClose, children }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text style={text.body}>{message}</Text>
      {children}
      <Button kind="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
      <Button kind="text" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}

ConfirmSheet.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  confirmLabel: PropTypes.string.isRequired,
  busy: PropTypes.bool,
  onConfirm: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node,
};
