import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {useSignal} from '../../../hook/useSignal';
import {currentDialog} from '../../../utils/feedback';
import {Button, Text} from '../../Common';
import SheetFrame from '../../Common/Sheet/SheetFrame';

const Dialog = () => {
  const {t} = useTranslation();
  const dialog = useSignal(currentDialog);
  if (!dialog) {
    return null;
  }
  const {title, message, content, choices, cancelLabel, answer} = dialog;
  return (
    <SheetFrame title={title} onClose={() => answer()}>
      {message ? <Text>{message}</Text> : null}
      {content}
      <View style={layout.stack}>
        {choices.map(({label, value, ...button}) => (
          <Button
            key={label}
            title={label}
            onPress={() => answer(value)}
            {...button}
          />
        ))}
        <Button
          variant={choices.length ? 'text' : 'outline'}
          title={
            cancelLabel ?? t(choices.length ? 'common.cancel' : 'common.close')
          }
          onPress={() => answer()}
        />
      </View>
    </SheetFrame>
  );
};

export default Dialog;
