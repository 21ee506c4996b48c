export default {
  slot_taken: [
    409,
    'This time is no longer free. Choose another.',
    'Este horário não está mais livre. Escolha outro.',
  ],
  member_busy: [
    409,
    'There is already a session at this time',
    'Já existe uma sessão neste horário',
  ],
  too_many_sessions: [
    409,
    'At most {limit} single sessions can be booked at once',
    'É possível ter até {limit} sessões avulsas marcadas',
  ],
  series_exists: [
    409,
    'There is already a weekly series. End it to start another.',
    'Já existe uma série semanal. Encerre-a para começar outra.',
  ],
  series_unavailable: [
    409,
    'This time is not free in most weeks. Choose another, or book it once.',
    'Este horário não está livre na maioria das semanas. Escolha outro ou marque só uma vez.',
  ],
  cancel_too_late: [
    409,
    'A session can be cancelled or moved up to 2 hours before it starts',
    'A sessão pode ser cancelada ou remarcada até 2 horas antes do início',
  ],
  reason_required: [
    400,
    'Give the member a reason',
    'Informe o motivo ao associado',
  ],
  join_too_early: [
    409,
    'You can join from 10 minutes before the start',
    'Você pode entrar a partir de 10 minutos antes do início',
  ],
  session_unconfirmed: [
    409,
    'The psychologist has not confirmed this session yet',
    'Esta sessão ainda não foi confirmada',
  ],
  session_over: [
    409,
    'This session is no longer open',
    'Esta sessão não está mais aberta',
  ],
  session_not_begun: [
    409,
    'The member has not joined this session',
    'O associado não entrou nesta sessão',
  ],
  session_live: [
    409,
    'This chat belongs to a session, and ends with it',
    'Esta conversa pertence a uma sessão e termina com ela',
  ],
  consent_required: [
    409,
    'Read and accept the consent first',
    'Leia e aceite o termo de consentimento primeiro',
  ],
  consent_outdated: [
    409,
    'The consent text has changed. Update the app to read it.',
    'O termo de consentimento mudou. Atualize o aplicativo para lê-lo.',
  ],
  guardian_required: [
    400,
    'For a member under 18, enter the guardian’s name',
    'Para menores de 18 anos, informe o nome do responsável',
  ],
  notes_changed: [
    409,
    'These notes were changed in another window',
    'Estas anotações foram alteradas em outra janela',
  ],
  time_invalid: [
    400,
    'Enter a time such as 08:30',
    'Digite um horário como 08:30',
  ],
  period_backwards: [
    400,
    'The end must come after the start',
    'O fim deve ser depois do início',
  ],
  periods_overlap: [
    400,
    'Two periods on one day overlap',
    'Dois períodos do mesmo dia se sobrepõem',
  ],
};
