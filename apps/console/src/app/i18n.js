import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

export const LANGUAGES = {'pt-BR': 'Português', en: 'English'};
const STORAGE_KEY = 'language';

// locales/queue.js exports {en, pt}, and its keys are read as t('queue.KEY').
const files = import.meta.glob('../locales/*.js', {
  eager: true,
  import: 'default',
});
const bundle = (language) => ({
  translation: Object.fromEntries(
    Object.entries(files).map(([file, texts]) => [
      /(\w+)\.js$/.exec(file)[1],
      texts[language],
    ]),
  ),
});

export const chooseLanguage = (language) => {
  localStorage.setItem(STORAGE_KEY, language);
  return i18next.changeLanguage(language);
};

i18next.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});
i18next.use(initReactI18next).init({
  lng:
    localStorage.getItem(STORAGE_KEY) ??
    (navigator.language.startsWith('pt') ? 'pt-BR' : 'en'),
  fallbackLng: 'en',
  resources: {en: bundle('en'), 'pt-BR': bundle('pt')},
  interpolation: {escapeValue: false},
});
