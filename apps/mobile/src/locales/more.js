const LANGUAGE_NAMES = {en: 'English', pt: 'Português'};

export default {
  en: {
    more: {version: 'Version {{version}}'},
    profile: {
      title: 'Profile',
      name: 'Name',
      cpf: 'CPF',
      birthDate: 'Birth date',
      email: 'E-mail',
      phone: 'Phone',
      status: 'Membership',
      statuses: {active: 'Active', suspended: 'Suspended', ended: 'Ended'},
      identity: 'Identity',
      confirmed: 'Confirmed by a professional',
      unconfirmed: 'Not confirmed. Show a photo ID on a video call.',
      notGiven: 'Not given',
      corrections:
        'These details come from whoever provides your plan. Ask them to correct anything that is wrong.',
    },
    password: {
      title: 'Change password',
      intro: 'Changing it signs you out on every other phone.',
      current: 'Current password',
      submit: 'Save new password',
      changed: 'Password changed',
    },
    language: {
      ...LANGUAGE_NAMES,
      title: 'Language',
      device: 'Same as the phone',
    },
    myData: {
      title: 'My data',
      hint: 'Download it, or delete your account',
      downloadTitle: 'A copy of your data',
      downloadHint:
        'One file with your profile, record, chats and purchases. It holds health information, so keep it somewhere private.',
      download: 'Download my data',
      fileName: 'my-data.json',
      deletionTitle: 'Delete my account',
      deletionHint:
        'Your login and documents are erased. By law (Lei 13.787/2018) your health record is sealed and kept for 20 years.',
      request: 'Request account deletion',
      confirmTitle: 'Request account deletion?',
      confirmHint:
        'Once it is carried out you can no longer sign in, and it cannot be undone. Save any documents that you want to keep.',
      confirm: 'Send request',
      requested: 'Deletion requested',
      requestedHint:
        'Sent on {{when}}. The app works as usual until it is carried out.',
      withdraw: 'Withdraw the request',
    },
  },
  pt: {
    more: {version: 'Versão {{version}}'},
    profile: {
      title: 'Perfil',
      name: 'Nome',
      cpf: 'CPF',
      birthDate: 'Data de nascimento',
      email: 'E-mail',
      phone: 'Telefone',
      status: 'Plano',
      statuses: {active: 'Ativo', suspended: 'Suspenso', ended: 'Encerrado'},
      identity: 'Identidade',
      confirmed: 'Confirmada por um profissional',
      unconfirmed:
        'Não confirmada. Mostre um documento com foto em uma videochamada.',
      notGiven: 'Não informado',
      corrections:
        'Estes dados vêm de quem oferece o seu plano. Se algo estiver errado, peça a correção a eles.',
    },
    password: {
      title: 'Trocar a senha',
      intro: 'Ao trocar, sua conta sai de todos os outros celulares.',
      current: 'Senha atual',
      submit: 'Salvar nova senha',
      changed: 'Senha trocada',
    },
    language: {
      ...LANGUAGE_NAMES,
      title: 'Idioma',
      device: 'O mesmo do celular',
    },
    myData: {
      title: 'Meus dados',
      hint: 'Baixe uma cópia ou exclua sua conta',
      downloadTitle: 'Uma cópia dos seus dados',
      downloadHint:
        'Um arquivo com seu perfil, prontuário, conversas e compras. Ele tem informações de saúde, então guarde em lugar reservado.',
      download: 'Baixar meus dados',
      fileName: 'meus-dados.json',
      deletionTitle: 'Excluir minha conta',
      deletionHint:
        'Seu login e seus documentos são apagados. Pela Lei 13.787/2018, o prontuário é lacrado e guardado por 20 anos.',
      request: 'Pedir a exclusão da conta',
      confirmTitle: 'Pedir a exclusão da conta?',
      confirmHint:
        'Depois da exclusão você não consegue mais entrar, e não dá para desfazer. Salve antes os documentos que quiser guardar.',
      confirm: 'Enviar pedido',
      requested: 'Exclusão pedida',
      requestedHint:
        'Pedido enviado em {{when}}. O aplicativo funciona normalmente até a exclusão.',
      withdraw: 'Desistir do pedido',
    },
  },
};
