import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useLargeText} from '../../hook/useLargeText';
import {IconButton, Input} from '../Common';

const SearchInput = ({value, onChangeText, ...props}) => {
  const {t} = useTranslation();
  const largeText = useLargeText();
  const input = useRef(null);
  const clear = () => {
    onChangeText('');
    input.current?.focus();
  };
  return (
    <Input
      ref={input}
      hideLabel
      icon={largeText ? undefined : 'magnify'}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      enterKeyHint="search"
      right={
        value ? (
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            onPress={clear}
          />
        ) : null
      }
      {...props}
    />
  );
};

export default SearchInput;
