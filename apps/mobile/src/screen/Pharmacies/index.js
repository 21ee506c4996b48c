import {placeText} from '@telehealth/rules/schemas/pharmacies';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, Input, Screen} from '../../components/Common';
import {useDebounced} from '../../hook/useDebounced';
import NoPosition from './_Partials/NoPosition';
import Results from './_Partials/Results';
import {useWhereabouts} from './_Partials/useWhereabouts';

const Pharmacies = () => {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const q = placeText.safeParse(useDebounced(text, 400)).data;
  const {position, ...whereabouts} = useWhereabouts();
  return (
    <Screen title={t('pharmacies.title')}>
      <Input
        hideLabel
        icon="magnify"
        label={t('pharmacies.search')}
        placeholder={t('pharmacies.search')}
        value={text}
        onChangeText={setText}
        maxLength={100}
        autoCorrect={false}
        autoCapitalize="words"
        enterKeyHint="search"
        right={
          text ? (
            <IconButton
              icon="close"
              label={t('pharmacies.clear')}
              onPress={() => setText('')}
            />
          ) : null
        }
      />
      {q || position ? (
        <Results q={q} position={position} onSearch={setText} />
      ) : (
        <NoPosition {...whereabouts} />
      )}
    </Screen>
  );
};

export default Pharmacies;
