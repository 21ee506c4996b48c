import 'react-native-get-random-values';
import './src/background/crashReports';
import './src/background/alarms';
import {registerRootComponent} from 'expo';
import App from './App';

registerRootComponent(App);
