import {StackActions, useNavigation, useRoute} from '@react-navigation/native';

// For after a slow request. goBack() would close whatever is on top by then:
// a call that has started ringing, or the screen that the member went back to.
export const useCloseScreen = () => {
  const navigation = useNavigation();
  const {key} = useRoute();
  return () => {
    const stack = navigation.getState();
    if (stack.routes.some((route) => route.key === key)) {
      navigation.dispatch({
        ...StackActions.pop(),
        source: key,
        target: stack.key,
      });
    }
  };
};
