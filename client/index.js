import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from './App';

if (Platform.OS === 'web') require('./src/services/device/web/plainHttp');

registerRootComponent(App);
