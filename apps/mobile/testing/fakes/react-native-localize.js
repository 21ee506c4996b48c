import {deviceState} from '../deviceState';

export const locale = deviceState('locale', {
  tags: ['en-US'],
  timeZone: 'America/Sao_Paulo',
});

export const getLocales = () =>
  locale.tags.map((languageTag) => {
    const [languageCode, countryCode] = languageTag.split('-');
    return {languageTag, languageCode, countryCode, isRTL: false};
  });

export const getTimeZone = () => locale.timeZone;
