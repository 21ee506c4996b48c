import {mount} from '../app/mount.jsx';
import {TopBar} from '../components/TopBar.jsx';

mount(<TopBar />);
