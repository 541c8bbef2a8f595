import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';
import * as library from '../../services/device/library';
import { notify } from '../../stores/notices';
import { Button } from '../common/Button';
import { MessageCard } from '../common/MessageCard';
import { Banner } from './Banner';

const showFailure = (error) => notify(error.message);

/** Asks for the photo library, and shows its children once the app may see any of it. */
export function LibraryGate({ children }) {
  const [access, setAccess] = useState(null);

  useEffect(() => {
    const follow = (answer) =>
      answer.then(setAccess, (error) => {
        setAccess('none');
        showFailure(error);
      });
    follow(library.requestAccess());
    // The user may come back from Settings with another answer.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') follow(library.checkAccess());
    });
    return () => subscription?.remove();
  }, []);

  if (access === null) return null;
  if (access === 'none') {
    return (
      <MessageCard
        icon="lock-closed-outline"
        title="Allow access to your photos"
        message="Trip Route draws your route from where and when your photos were taken. They stay on this phone until you confirm."
        testID="library-denied"
      >
        <Button label="Open Settings" onPress={() => Linking.openSettings()} />
      </MessageCard>
    );
  }
  return (
    <>
      {access === 'limited' ? (
        <Banner
          message="Trip Route sees only the photos that you allowed."
          action="Select more"
          onPress={() => library.selectMore().catch(showFailure)}
          testID="limited-banner"
        />
      ) : null}
      {children}
    </>
  );
}

LibraryGate.propTypes = { children: PropTypes.node };
