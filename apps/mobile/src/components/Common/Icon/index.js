import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import {useColors} from '../../../assets/styles/theme';

const Icon = ({color = 'accent', size = 24, ...props}) => (
  <MaterialDesignIcons
    aria-hidden
    color={useColors()[color]}
    size={size}
    {...props}
  />
);

export default Icon;
