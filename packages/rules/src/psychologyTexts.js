// What the phone and the console must word alike. Changing the consent's
// wording needs a new CONSENT_VERSION in sessions.js.
const TEXTS = {
  en: {
    consent: [
      'The session is online psychological care, given by a registered psychologist. It is not an emergency service: in an emergency, call SAMU 192 or CVV 188.',
      'Sound and picture are never recorded. The chat and the summary are kept in your record, where only you and your psychologist can read them.',
      'Other professionals see only that a contact took place, and a safety note if your psychologist shares one.',
      'If there is a serious risk to your life or someone else’s, the psychologist may call your emergency contact or the emergency services.',
      'You may stop at any time.',
    ],
    safetyPlan: {
      warningSigns: 'My warning signs',
      coping: 'What I can do on my own',
      distractions: 'People and places that help',
      peopleToCall: 'People I can call',
      professionals: 'Professionals and services',
      saferHome: 'Making my home safer',
      reasonsToLive: 'My reasons to live',
    },
  },
  pt: {
    consent: [
      'A sessão é um atendimento psicológico on-line, feito por profissional com registro no CRP. Não é um serviço de emergência: em uma emergência, ligue para o SAMU 192 ou o CVV 188.',
      'Som e imagem nunca são gravados. O chat e o resumo ficam no seu prontuário, e só você e quem atende você podem ler.',
      'Outros profissionais veem apenas que houve um contato e, se quem atende você compartilhar, uma nota de segurança.',
      'Se houver risco grave à sua vida ou à de outra pessoa, seu contato de emergência ou os serviços de emergência podem ser acionados.',
      'Você pode interromper a qualquer momento.',
    ],
    safetyPlan: {
      warningSigns: 'Meus sinais de alerta',
      coping: 'O que posso fazer por conta própria',
      distractions: 'Pessoas e lugares que ajudam',
      peopleToCall: 'Para quem posso ligar',
      professionals: 'Profissionais e serviços',
      saferHome: 'Como deixar minha casa mais segura',
      reasonsToLive: 'Meus motivos para viver',
    },
  },
};

export const psychologyTexts = (language) =>
  TEXTS[language.startsWith('pt') ? 'pt' : 'en'];
