import {positionFrom} from './positionFrom';

export const currentPosition = () => positionFrom(navigator.geolocation);
