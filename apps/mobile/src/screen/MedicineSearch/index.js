import {
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
} from '@telehealth/rules/schemas/medicines';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {SPACE} from '../../assets/styles/variables';
import {Screen} from '../../components/Common';
import SearchInput from '../../components/SearchInput';
import {useDebounced} from '../../hook/useDebounced';
import {searchRemembered} from '../../store/medicines';
import RecentSearches from './_Partials/RecentSearches';
import Results from './_Partials/Results';

const TYPING_PAUSE_MS = 200;

const styles = StyleSheet.create({
  field: {paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm},
});

const isSearchable = (text) => text.length >= MIN_QUERY_LENGTH;

const MedicineSearch = ({route}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const given = route.params?.query ?? '';
  const [text, setText] = useState(given);
  const typed = text.trim();
  const searched = useDebounced(typed, TYPING_PAUSE_MS);

  useEffect(() => setText(given), [given]);

  const rememberSearched = useCallback(
    () => dispatch(searchRemembered(searched)),
    [dispatch, searched],
  );

  return (
    <Screen title={t('medicines.search.title')} scroll={false}>
      <View style={styles.field}>
        <SearchInput
          label={t('medicines.search.label')}
          placeholder={t('medicines.search.placeholder')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() =>
            isSearchable(typed) && dispatch(searchRemembered(typed))
          }
          maxLength={MAX_QUERY_LENGTH}
          autoFocus={!given}
          autoCapitalize="none"
        />
      </View>
      {isSearchable(typed) && isSearchable(searched) ? (
        <Results text={searched} onOpen={rememberSearched} />
      ) : (
        <RecentSearches onChoose={setText} />
      )}
    </Screen>
  );
};

export default MedicineSearch;
