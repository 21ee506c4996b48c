import {formatPostcode, townOf} from '@telehealth/rules/places';
import {Platform} from 'react-native';
import i18n from '../../../locales';
import {openLink} from '../../../services/device/links';
import {ask} from '../../../utils/feedback';

export const addressOf = (pharmacy) =>
  [
    pharmacy.address,
    pharmacy.neighborhood,
    townOf(pharmacy),
    formatPostcode(pharmacy.postcode),
  ]
    .filter(Boolean)
    .join(', ');

export const openDirections = async (pharmacy) => {
  const {lat, lng} = pharmacy;
  const mapsApp =
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?daddr='
      : 'https://www.google.com/maps/dir/?api=1&destination=';
  const destination = lat === null ? addressOf(pharmacy) : `${lat},${lng}`;
  if (!(await openLink(mapsApp + encodeURIComponent(destination)))) {
    ask({title: i18n.t('pharmacies.noMapsApp'), message: addressOf(pharmacy)});
  }
};
