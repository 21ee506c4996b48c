export default {
  cpf_taken: [
    409,
    'Another member has this CPF',
    'Outro associado tem este CPF',
  ],
  card_number_taken: [
    409,
    'Another member has this card number',
    'Outro associado tem este número de cartão',
  ],
  card_number_invalid: [
    400,
    'A card number has digits, perhaps with letters, and at most 30 in all',
    'O número do cartão tem dígitos, com ou sem letras, até 30 no total',
  ],
  phone_invalid: [
    400,
    'Enter the phone number with its area code',
    'Digite o telefone com DDD',
  ],
  birth_date_invalid: [
    400,
    'A birth date lies between 1900 and today',
    'A data de nascimento fica entre 1900 e hoje',
  ],
  status_invalid: [
    400,
    'The status is active, suspended or ended',
    'A situação é ativo, suspenso ou encerrado',
  ],
  identity_locked: [
    409,
    'Once the member has used the service, only the server’s operator can correct the CPF or birth date',
    'Depois que o associado usa o serviço, só quem opera o servidor pode corrigir o CPF ou a data de nascimento',
  ],
  member_erased: [
    409,
    'This account was deleted at the member’s request',
    'Esta conta foi excluída a pedido do associado',
  ],
};
