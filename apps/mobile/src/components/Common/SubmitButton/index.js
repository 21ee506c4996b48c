import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import Button from '../Button';
import FormError from '../FormError';

const SubmitButton = ({form, ...props}) => (
  <View style={layout.stack}>
    <FormError form={form} />
    <Button loading={form.saving} onPress={form.submit} {...props} />
  </View>
);

export default SubmitButton;
