import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {Root} from 'app/Root';
import {name} from './app.json';

AppRegistry.registerComponent(name, () => Root);
