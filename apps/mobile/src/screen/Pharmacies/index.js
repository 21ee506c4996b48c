import {placeText} from '@telehealth/rules/schemas/pharmacies';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Common';
import SearchInput from '../../components/SearchInput';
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
      <SearchInput
        label={t('pharmacies.search')}
        placeholder={t('pharmacies.search')}
        value={text}
        onChangeText={setText}
        maxLength={100}
        autoCapitalize="words"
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
