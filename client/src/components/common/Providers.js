import Ionicons from '@expo/vector-icons/Ionicons';
import PropTypes from 'prop-types';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { paperTheme } from '../../theme/libraryThemes';
import { NoticeBar } from './NoticeBar';

const paperSettings = {
  icon: ({ name, size, color }) => <Ionicons name={name} size={size} color={color} aria-hidden />,
};

export function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          {children}
          <NoticeBar />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

Providers.propTypes = { children: PropTypes.node };
