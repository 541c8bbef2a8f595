import PropTypes from 'prop-types';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { paperTheme } from '../../theme/libraryThemes';
import { Icon } from './Icon';
import { Layer } from './Layer';
import { NoticeBar } from './NoticeBar';

const paperSettings = {
  icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} />,
};

export function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          <Layer>{children}</Layer>
          <NoticeBar />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

Providers.propTypes = { children: PropTypes.node };
