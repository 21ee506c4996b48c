import {mount} from './app/mount.jsx';
import {App} from './app/App.jsx';

mount(<App />);
