import {mount} from '../app/mount.jsx';
import './counter.css';
import {Counter} from './Counter.jsx';

mount(<Counter />);
