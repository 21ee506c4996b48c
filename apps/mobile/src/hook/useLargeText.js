import {useWindowDimensions} from 'react-native';

// From this size on, ornaments give their room to the words.
export const useLargeText = () => useWindowDimensions().fontScale >= 1.5;
