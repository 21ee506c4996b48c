import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {useAnnouncement} from '../../../hook/useAnnouncement';
import Text from '../Text';

// Frames a control with its label and its error or hint. The control itself
// carries the label for screen readers.
const Labelled = ({label, hint, error, children}) => {
  useAnnouncement(error);
  return (
    <View style={layout.tight}>
      {label ? (
        <Text variant="strong" aria-hidden>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
};

export default Labelled;
