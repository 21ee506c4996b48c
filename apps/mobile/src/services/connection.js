import {createSignal} from '../utils/signal';

// Whether the phone has a network, and whether our server last answered on it.
export const connected = createSignal(true);
export const serverAnswers = createSignal(true);
