export default {
  query_too_short: [
    400,
    'Type at least 2 characters',
    'Digite pelo menos 2 caracteres',
  ],
  price_invalid: [
    400,
    'Enter a price above zero, such as 35,90',
    'Digite um preço maior que zero, como 35,90',
  ],
  discount_invalid: [
    400,
    'The discount is a whole number from 0 to 90',
    'O desconto é um número inteiro de 0 a 90',
  ],
  ggrem_invalid: [
    400,
    'A GGREM code has 15 digits',
    'O código GGREM tem 15 dígitos',
  ],
  barcode_invalid: [
    400,
    'Enter up to 10 barcodes of 8 to 14 digits',
    'Digite até 10 códigos de barras de 8 a 14 dígitos',
  ],
  ggrem_taken: [
    409,
    'Another medicine has this GGREM code',
    'Outro medicamento tem este código GGREM',
  ],
  medicine_exists: [
    409,
    'A medicine with this name, presentation and laboratory already exists',
    'Já existe um medicamento com este nome, apresentação e laboratório',
  ],
  discount_preview_stale: [
    409,
    'The catalogue changed since the preview. Check the new one.',
    'O catálogo mudou desde a prévia. Confira a nova prévia.',
  ],
  saved_medicines_full: [
    409,
    'You can save up to {limit} medicines. Remove one first.',
    'Você pode salvar até {limit} medicamentos. Remova um primeiro.',
  ],
};
