import {createNavigationContainerRef} from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

let waiting = null;

// For code outside the screens, such as a tapped notification. A request made
// while the app is still starting is kept until navigation is ready.
export const openScreen = (name, params) => {
  if (navigationRef.isReady()) {
    navigationRef.navigate(name, params);
  } else {
    waiting = [name, params];
  }
};

export const openWaitingScreen = () => {
  if (waiting) {
    navigationRef.navigate(...waiting);
    waiting = null;
  }
};

export const currentRoute = () =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;

export const watchRoute = (listener) =>
  navigationRef.addListener('state', listener);
