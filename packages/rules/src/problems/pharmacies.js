export default {
  cnpj_invalid: [400, 'This CNPJ is not valid', 'Este CNPJ não é válido'],
  state_invalid: [
    400,
    'Enter a Brazilian state, such as SP',
    'Digite uma UF, como SP',
  ],
  postcode_invalid: [
    400,
    'A postcode has 8 digits, such as 01310-100',
    'O CEP tem 8 dígitos, como 01310-100',
  ],
  latitude_invalid: [
    400,
    'Enter a latitude in Brazil, such as -23.5614',
    'Digite uma latitude no Brasil, como -23,5614',
  ],
  longitude_invalid: [
    400,
    'Enter a longitude in Brazil, such as -46.6559',
    'Digite uma longitude no Brasil, como -46,6559',
  ],
  coordinates_incomplete: [
    400,
    'Give both latitude and longitude, or neither',
    'Informe latitude e longitude, ou nenhuma das duas',
  ],
  time_zone_invalid: [
    400,
    'Enter a Brazilian time zone, such as America/Manaus',
    'Digite um fuso do Brasil, como America/Manaus',
  ],
  pharmacy_exists: [
    409,
    'This pharmacy is already registered',
    'Esta farmácia já está cadastrada',
  ],
};
