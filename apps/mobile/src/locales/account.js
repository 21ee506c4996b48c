export default {
  en: {
    signIn: {
      tagline: 'Health guidance, 24 hours a day',
      login: 'CPF or e-mail',
      password: 'Password',
      submit: 'Sign in',
      firstAccess: 'First access',
      forgot: 'Forgot password',
      ended: 'Please sign in again. Nothing on this phone was lost.',
    },
    firstAccess: {
      intro: 'Tell us who you are, and choose a password.',
      cpf: 'CPF',
      birthDate: 'Birth date',
      newPassword: 'New password',
      passwordHint: 'At least 8 characters',
      submit: 'Create password',
    },
    reset: {
      intro:
        'We will send a code to the recovery e-mail that you confirmed in the app.',
      send: 'Send code',
      noEmail:
        'No recovery e-mail? Call us. A professional will check who you are and release first access again.',
      title: 'Choose a new password',
      sent: 'If this account has a recovery e-mail, a code is on its way. Look in the spam folder too.',
      code: '6-digit code',
      submit: 'Save password and sign in',
      resend: 'Send another code',
      resent: 'Another code was requested',
    },
    recovery: {
      title: 'Recovery e-mail',
      invite: 'Confirm an e-mail, in case you ever forget your password.',
      add: 'Confirm e-mail',
      later: 'Not now',
      intro: 'If you forget your password, we send a code to this address.',
      current: 'Codes now go to {{email}}.',
      missing: 'Not confirmed yet',
      email: 'E-mail',
      password: 'Your password in this app',
      sent: 'We sent a code to {{email}}. Look in the spam folder too.',
      confirm: 'Confirm',
      change: 'Change the address or send again',
      confirmed: 'Recovery e-mail confirmed',
    },
    signOut: {
      action: 'Sign out',
      title: 'Sign out?',
      message:
        'Your card, chats and documents will be removed from this phone.',
      unsent_one:
        '{{count}} message or file has not been sent and will be lost.',
      unsent_other:
        '{{count}} messages or files have not been sent and will be lost.',
      keepAlarms: 'Sign out and keep alarms',
      eraseAlarms: 'Sign out and delete alarms',
    },
  },
  pt: {
    signIn: {
      tagline: 'Orientação de saúde, 24 horas por dia',
      login: 'CPF ou e-mail',
      password: 'Senha',
      submit: 'Entrar',
      firstAccess: 'Primeiro acesso',
      forgot: 'Esqueci a senha',
      ended: 'Entre de novo, por favor. Nada se perdeu neste celular.',
    },
    firstAccess: {
      intro: 'Diga quem você é e escolha uma senha.',
      cpf: 'CPF',
      birthDate: 'Data de nascimento',
      newPassword: 'Nova senha',
      passwordHint: 'Pelo menos 8 caracteres',
      submit: 'Criar senha',
    },
    reset: {
      intro:
        'Vamos enviar um código para o e-mail de recuperação que você confirmou no aplicativo.',
      send: 'Enviar código',
      noEmail:
        'Sem e-mail de recuperação? Ligue para nós. Um profissional confere quem você é e libera de novo o primeiro acesso.',
      title: 'Escolha uma nova senha',
      sent: 'Se esta conta tem e-mail de recuperação, o código está a caminho. Veja também a caixa de spam.',
      code: 'Código de 6 números',
      submit: 'Salvar senha e entrar',
      resend: 'Enviar outro código',
      resent: 'Outro código foi pedido',
    },
    recovery: {
      title: 'E-mail de recuperação',
      invite: 'Confirme um e-mail, para o caso de esquecer a senha.',
      add: 'Confirmar e-mail',
      later: 'Agora não',
      intro: 'Se você esquecer a senha, enviamos um código para este endereço.',
      current: 'Hoje os códigos vão para {{email}}.',
      missing: 'Ainda não confirmado',
      email: 'E-mail',
      password: 'Sua senha neste aplicativo',
      sent: 'Enviamos um código para {{email}}. Veja também a caixa de spam.',
      confirm: 'Confirmar',
      change: 'Trocar o endereço ou enviar de novo',
      confirmed: 'E-mail de recuperação confirmado',
    },
    signOut: {
      action: 'Sair',
      title: 'Sair da conta?',
      message:
        'Sua carteirinha, conversas e documentos serão removidos deste celular.',
      unsent_one: '{{count}} mensagem ou arquivo não foi enviado e se perderá.',
      unsent_other:
        '{{count}} mensagens ou arquivos não foram enviados e se perderão.',
      keepAlarms: 'Sair e manter os alarmes',
      eraseAlarms: 'Sair e apagar os alarmes',
    },
  },
};
