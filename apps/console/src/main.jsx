import {App} from './app/App.jsx';
import {mount} from './app/mount.jsx';

mount(<App />);
