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
  place_too_short: [
    400,
    'Type a city or a postcode',
    'Digite uma cidade ou um CEP',
  ],
  pharmacy_not_accredited: [
    403,
    'This pharmacy is not accredited at present',
    'Esta farmácia não está credenciada no momento',
  ],
  counter_key_invalid: [
    401,
    'This key is wrong or has been revoked',
    'Esta chave está errada ou foi revogada',
  ],
  card_unknown: [
    404,
    'No card has this number',
    'Nenhuma carteirinha tem este número',
  ],
  card_expired: [403, 'Card expired', 'Carteirinha vencida'],
  sale_price_changed: [
    409,
    'The price of {name} has changed. Check the new total and record the sale again.',
    'O preço de {name} mudou. Confira o novo total e registre a venda de novo.',
  ],
  sale_item_withdrawn: [
    409,
    'A medicine in this sale has left the programme. Remove it to go on.',
    'Um medicamento desta venda saiu do programa. Remova-o para continuar.',
  ],
  sale_too_old: [
    409,
    'A sale can be reversed for {days} days',
    'Uma venda pode ser estornada por {days} dias',
  ],
};
