import PropTypes from 'prop-types';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal, Snackbar } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { dismissNotice, useNotices } from '../../stores/notices';
import { noticeBarStyles as styles } from '../../styles/common';
import { paperTheme } from '../../theme/libraryThemes';
import { OffScreen } from '../photos/OffScreen';
import { DoubleTapShield } from './doubleTap';
import { ErrorBoundary } from './ErrorBoundary';
import { Icon } from './Icon';
import { Layer } from './Layer';
import { useAnnouncement } from './useAnnouncement';

const paperSettings = {
  icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} />,
};

const SHOWN_MS = 6000;
/** Clears the tab bar, or one row of buttons. */
const TAB_BAR_ROOM = 72;

function NoticeBar() {
  const { notice, footerHeight } = useNotices();
  // A Snackbar is announced as a live region, which iOS does not support.
  useAnnouncement(Platform.OS === 'ios' && notice?.message);
  if (!notice) return null;
  return (
    <Portal>
      <Snackbar
        key={notice.message}
        visible
        duration={SHOWN_MS}
        action={notice.action && { ...notice.action, contentStyle: styles.action }}
        onDismiss={dismissNotice}
        wrapperStyle={{ bottom: Math.max(TAB_BAR_ROOM, footerHeight) }}
        testID="notice"
      >
        {notice.message}
      </Snackbar>
    </Portal>
  );
}

export function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ErrorBoundary label="Try again">
          <PaperProvider theme={paperTheme} settings={paperSettings}>
            <Layer role="main">{children}</Layer>
            <NoticeBar />
          </PaperProvider>
        </ErrorBoundary>
        <DoubleTapShield />
        <OffScreen />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

Providers.propTypes = { children: PropTypes.node };
