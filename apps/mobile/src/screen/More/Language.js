import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Icon, ListRow, Screen} from '../../components/Common';
import {LANGUAGES} from '../../locales';
import {languageChosen} from '../../store/preferences';

const Language = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const chosen = useSelector((state) => state.preferences.language);
  return (
    <Screen title={t('language.title')}>
      <View role="radiogroup" aria-label={t('language.title')}>
        {[null, ...LANGUAGES].map((language) => (
          <ListRow
            key={String(language)}
            role="radio"
            aria-checked={language === chosen}
            title={t(`language.${language ?? 'device'}`)}
            right={
              <Icon
                name={
                  language === chosen ? 'radiobox-marked' : 'radiobox-blank'
                }
              />
            }
            onPress={() => dispatch(languageChosen(language))}
          />
        ))}
      </View>
    </Screen>
  );
};

export default Language;
