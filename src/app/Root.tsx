import {App} from './App';
import {createLauncher} from './launcher';
import {services} from './services';

// Android can rebuild the views and keep the script: there must be one writer.
const launcher = createLauncher(services);

export const Root = () => <App launcher={launcher} />;
