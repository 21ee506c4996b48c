export default {
  call_not_answered: [
    409,
    'No one has answered this call yet',
    'Ninguém atendeu esta chamada ainda',
  ],
  record_sealed: [
    403,
    'This record is sealed: the member had the account deleted',
    'Este prontuário está lacrado: o associado pediu a exclusão da conta',
  ],
  message_empty: [
    400,
    'Write a message or attach a photo',
    'Escreva uma mensagem ou anexe uma foto',
  ],
  message_too_long: [
    400,
    'A message can have at most 4,000 characters',
    'Uma mensagem pode ter até 4.000 caracteres',
  ],
  summary_required: [
    400,
    'Write the summary first',
    'Escreva o resumo primeiro',
  ],
  chat_taken: [
    409,
    'A colleague has already taken this chat',
    'Um colega já assumiu esta conversa',
  ],
  chat_not_yours: [
    409,
    'This chat is not with you. Take it from the Queue first.',
    'Esta conversa não está com você. Assuma-a na Fila primeiro.',
  ],
  chat_closed: [409, 'This chat has ended', 'Esta conversa foi encerrada'],
  chat_has_news: [
    409,
    'A new message has just arrived. Read it before closing.',
    'Chegou uma nova mensagem. Leia antes de encerrar.',
  ],
  colleague_unavailable: [
    409,
    'This colleague is not on duty',
    'Este colega não está de plantão',
  ],
  call_taken: [
    409,
    'This call is no longer waiting',
    'Esta chamada não está mais na fila',
  ],
  call_over: [409, 'This call has ended', 'Esta chamada terminou'],
  call_in_progress: [
    409,
    'Finish the current call first',
    'Termine a chamada atual primeiro',
  ],
  summary_pending: [
    409,
    'Write the summary of your last call first',
    'Escreva o resumo da sua última chamada primeiro',
  ],
  summary_signed: [
    409,
    'This summary is already signed. Add an addendum to correct it.',
    'Este resumo já foi assinado. Use um adendo para corrigir.',
  ],
};
