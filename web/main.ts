import {AppRegistry} from 'react-native';
import {Root} from 'app/Root';
import {name} from '../app.json';

function start() {
  AppRegistry.registerComponent(name, () => Root);
  AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
}

// Two tabs would overwrite each other's matches, so the newest takes over.
navigator.locks
  .request(name, {steal: true}, () => new Promise(start))
  .catch((error: unknown) => {
    if (!(error instanceof DOMException && error.name === 'AbortError')) {
      throw error;
    }
    location.replace('elsewhere.html');
  });
