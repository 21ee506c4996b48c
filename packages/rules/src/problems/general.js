export default {
  network_unavailable: [503, 'Network unavailable', 'Rede indisponível'],
  unexpected: [
    500,
    'Something went wrong. Please try again.',
    'Algo deu errado. Tente de novo.',
  ],
  invalid_input: [
    400,
    'Please check what you entered',
    'Confira o que você digitou',
  ],
  unreadable_request: [
    400,
    'The request could not be read',
    'Não foi possível ler o pedido',
  ],
  json_expected: [
    415,
    'Send JSON, with Content-Type: application/json',
    'Envie JSON, com Content-Type: application/json',
  ],
  request_too_large: [
    413,
    'The request is too large',
    'O pedido é grande demais',
  ],
  not_signed_in: [401, 'Please sign in again', 'Entre de novo, por favor'],
  forbidden: [
    403,
    'You do not have access to this',
    'Você não tem acesso a isto',
  ],
  not_found: [404, 'Not found', 'Não encontrado'],
  too_many_attempts: [
    429,
    'Too many attempts. Try again in {minutes} min.',
    'Muitas tentativas. Tente de novo em {minutes} min.',
  ],
  too_fast: [
    429,
    'More than {limit} requests a second. Slow down.',
    'Mais de {limit} pedidos por segundo. Vá mais devagar.',
  ],
  membership_inactive: [403, 'Membership inactive', 'Plano inativo'],
  field_required: [400, 'Fill in this field', 'Preencha este campo'],
  field_invalid: [400, 'This value is not valid', 'Este valor não é válido'],
  field_too_long: [400, 'This text is too long', 'Este texto é longo demais'],
  date_invalid: [
    400,
    'Enter a real date: day, month and year',
    'Digite uma data válida: dia, mês e ano',
  ],
  file_required: [400, 'Choose a file', 'Escolha um arquivo'],
  file_too_large: [
    413,
    'The file is larger than the {megabytes} MB limit',
    'O arquivo passa do limite de {megabytes} MB',
  ],
  image_unreadable: [
    415,
    'Send a JPEG, PNG or WebP photo of at most {megapixels} megapixels',
    'Envie uma foto JPEG, PNG ou WebP de até {megapixels} megapixels',
  ],
};
