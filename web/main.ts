import {AppRegistry} from 'react-native';
import {Root} from 'app/Root';
import {name} from '../app.json';

// Two tabs would overwrite each other's matches, so the newest takes over.
const otherTabs = new BroadcastChannel(name);
otherTabs.onmessage = () => location.replace('elsewhere.html');
otherTabs.postMessage('opened');

AppRegistry.registerComponent(name, () => Root);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
