import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {preferredLanguages} from '../services/device/locale';
import account from './account';
import alarms from './alarms';
import calls from './calls';
import chat from './chat';
import common from './common';
import device from './device';
import documents from './documents';
import home from './home';
import medicines from './medicines';
import more from './more';
import news from './news';
import pharmacies from './pharmacies';
import psychology from './psychology';
import record from './record';

// Each file is {en, pt}, under top-level keys that no other file uses.
export const TEXTS = [
  account,
  alarms,
  calls,
  chat,
  common,
  device,
  documents,
  home,
  medicines,
  more,
  news,
  pharmacies,
  psychology,
  record,
];

// The first is for phones set to neither.
export const LANGUAGES = ['pt', 'en'];

const deviceLanguage = () =>
  preferredLanguages().find((code) => LANGUAGES.includes(code)) ?? LANGUAGES[0];

const i18n = createInstance();
i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  resources: Object.fromEntries(
    LANGUAGES.map((code) => [
      code,
      {translation: Object.assign({}, ...TEXTS.map((texts) => texts[code]))},
    ]),
  ),
  initAsync: false,
  interpolation: {escapeValue: false},
});

export const applyLanguage = (chosen) => {
  const language = chosen ?? deviceLanguage();
  if (language !== i18n.language) {
    i18n.changeLanguage(language);
  }
};

export default i18n;
