import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import Button from '../Button';
import SheetFrame from './SheetFrame';

// A sheet that belongs to a screen. It steps aside while that screen is covered,
// or a ringing call would be behind it. With `unsaved`, Back asks first. Either
// unmounts `children`, so a form's state belongs outside.
const Sheet = ({visible = true, unsaved, title, onClose, children}) => {
  const {t} = useTranslation();
  const inView = useIsFocused();
  const [asking, setAsking] = useState(false);
  if (!visible || !inView) {
    return null;
  }
  const keepEditing = () => setAsking(false);
  const discard = () => {
    setAsking(false);
    onClose();
  };
  return asking ? (
    <SheetFrame title={t('form.discardTitle')} onClose={keepEditing}>
      <View style={layout.stack}>
        <Button variant="danger" title={t('form.discard')} onPress={discard} />
        <Button
          variant="text"
          title={t('form.keepEditing')}
          onPress={keepEditing}
        />
      </View>
    </SheetFrame>
  ) : (
    <SheetFrame
      title={title}
      onClose={unsaved ? () => setAsking(true) : onClose}>
      {children}
    </SheetFrame>
  );
};

export default Sheet;
