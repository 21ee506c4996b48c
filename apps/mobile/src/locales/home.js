export default {
  en: {
    tabs: {
      Home: 'Home',
      Care: 'Care',
      Benefits: 'Benefits',
      MyHealth: 'My Health',
      More: 'More',
    },
    home: {
      greeting: 'Hello, {{name}}',
      banner: 'Talk to a health professional, 24 hours a day',
      notice: 'This service gives guidance and is not a medical consultation.',
    },
    care: {
      intro: 'Nurses and doctors answer, 24 hours a day.',
      limits:
        'We guide you on what to do next. We do not prescribe medicines or order exams, and do not replace a medical consultation.',
      call: 'Call',
      callHint: '24h line: {{number}}',
    },
    card: {
      title: 'Member card',
      hint: 'Show it at the pharmacy',
      number: 'Card number',
      plan: 'Plan',
      validUntil: 'Valid until',
      qrCode: 'QR code of the card number',
      valid: 'Active',
      inactive: 'Inactive',
      expired: 'Expired',
      inactiveHint: 'Pharmacies cannot give discounts on an inactive card.',
      expiredHint:
        'Pharmacies cannot give discounts on an expired card. Ask whoever provides your plan to renew it.',
      checked: 'Last checked {{when}}',
    },
  },
  pt: {
    tabs: {
      Home: 'Início',
      Care: 'Cuidados',
      Benefits: 'Benefícios',
      MyHealth: 'Saúde',
      More: 'Mais',
    },
    home: {
      greeting: 'Olá, {{name}}',
      banner: 'Fale com um profissional de saúde, 24 horas por dia',
      notice: 'Este serviço orienta e não é uma consulta médica.',
    },
    care: {
      intro: 'Enfermeiros e médicos atendem 24 horas por dia.',
      limits:
        'Orientamos você sobre o que fazer. Não receitamos remédios, não pedimos exames e não substituímos uma consulta médica.',
      call: 'Ligar',
      callHint: 'Central 24h: {{number}}',
    },
    card: {
      title: 'Carteirinha',
      hint: 'Mostre na farmácia',
      number: 'Número da carteirinha',
      plan: 'Plano',
      validUntil: 'Válida até',
      qrCode: 'QR code do número da carteirinha',
      valid: 'Ativa',
      inactive: 'Inativa',
      expired: 'Vencida',
      inactiveHint: 'A farmácia não dá desconto com a carteirinha inativa.',
      expiredHint:
        'A farmácia não dá desconto com a carteirinha vencida. Peça a renovação a quem oferece o seu plano.',
      checked: 'Conferida em {{when}}',
    },
  },
};
