import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {Root} from 'app/Root';
import {ignoreBackgroundEvents} from 'services/reminders';
import {name} from './app.json';

// Android can start this script for a notification alone, with no screen.
ignoreBackgroundEvents();

AppRegistry.registerComponent(name, () => Root);
