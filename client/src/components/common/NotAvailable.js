import PropTypes from 'prop-types';
import { MessageCard } from './MessageCard';
import { Page } from './Page';

const AWAY = {
  icon: 'cloud-offline-outline',
  title: 'You are offline',
  message: 'This is not on your device yet. It opens once you are back online.',
};
const HIDDEN = {
  icon: 'lock-closed-outline',
  title: 'Not available',
  message: 'It may have been deleted, or it is not shared with you.',
};

/** A page in place of one that is hidden or missing, which look alike, or out of reach for now. */
export function NotAvailable({ title, isAway }) {
  return (
    <Page title={title}>
      <MessageCard {...(isAway ? AWAY : HIDDEN)} testID="not-available" />
    </Page>
  );
}

NotAvailable.propTypes = { title: PropTypes.string.isRequired, isAway: PropTypes.bool };
