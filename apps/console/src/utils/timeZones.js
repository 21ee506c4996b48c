import {TIME_ZONES} from '@telehealth/rules/places';

const ACCENTED = {
  Sao_Paulo: 'São Paulo',
  Maceio: 'Maceió',
  Belem: 'Belém',
  Cuiaba: 'Cuiabá',
  Araguaina: 'Araguaína',
  Eirunepe: 'Eirunepé',
  Santarem: 'Santarém',
};

export const TIME_ZONE_CHOICES = TIME_ZONES.map((value) => {
  const [, place] = value.split('/');
  return {value, label: ACCENTED[place] ?? place.replaceAll('_', ' ')};
});
