import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {useSignal} from '../../../hook/useSignal';
import {currentDialog} from '../../../utils/feedback';
import {Button, Text} from '../../Common';
import SheetFrame from '../../Common/Sheet/SheetFrame';

const Dialog = () => {
  const {t} = useTranslation();
  const dialog = useSignal(currentDialog);
  const [chosen, setChosen] = useState(null);
  if (!dialog) {
    return null;
  }
  const {title, message, content, choices, cancelLabel, answer} = dialog;
  const closing = chosen?.dialog === dialog;
  // On iOS a picker or dialog that opens before this one has gone goes with it.
  const choose = (value) =>
    Platform.OS === 'ios' ? setChosen({dialog, value}) : answer(value);
  return (
    <SheetFrame
      title={title}
      visible={!closing}
      onClose={() => choose()}
      onDismiss={() => closing && answer(chosen.value)}>
      {message ? <Text>{message}</Text> : null}
      {content}
      <View style={layout.stack}>
        {choices.map(({label, value, ...button}) => (
          <Button
            key={label}
            title={label}
            onPress={() => choose(value)}
            {...button}
          />
        ))}
        <Button
          variant={choices.length ? 'text' : 'outline'}
          title={
            cancelLabel ?? t(choices.length ? 'common.cancel' : 'common.close')
          }
          onPress={() => choose()}
        />
      </View>
    </SheetFrame>
  );
};

export default Dialog;
