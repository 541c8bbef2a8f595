import PropTypes from 'prop-types';
import { ErrorBoundary as Boundary } from 'react-error-boundary';
import { logError } from '../../utils/errors';
import { Button } from './Button';
import { MessageCard } from './MessageCard';

/** Shows a card in place of children that fail to render. Its button calls `onLeave` and retries. */
export function ErrorBoundary({ label, onLeave, children }) {
  return (
    <Boundary
      onError={(error) => logError('A screen failed', error)}
      onReset={onLeave}
      fallbackRender={({ resetErrorBoundary }) => (
        <MessageCard
          icon="alert-circle-outline"
          title="Something went wrong"
          message="This could not be shown. Your trips are safe."
        >
          <Button label={label} onPress={resetErrorBoundary} />
        </MessageCard>
      )}
    >
      {children}
    </Boundary>
  );
}

ErrorBoundary.propTypes = {
  label: PropTypes.string.isRequired,
  onLeave: PropTypes.func,
  children: PropTypes.node,
};
