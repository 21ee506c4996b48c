export default {
  cpf_invalid: [
    400,
    'This CPF is not valid. Check the 11 digits.',
    'Este CPF não é válido. Confira os 11 dígitos.',
  ],
  email_invalid: [
    400,
    'This e-mail address is not valid',
    'Este e-mail não é válido',
  ],
  login_invalid: [
    400,
    'Enter a valid CPF or e-mail address',
    'Digite um CPF ou e-mail válido',
  ],
  password_too_short: [
    400,
    'Use at least 8 characters',
    'Use pelo menos 8 caracteres',
  ],
  password_too_common: [
    400,
    'This password is too easy to guess. Choose another.',
    'Esta senha é fácil de adivinhar. Escolha outra.',
  ],
  code_format: [
    400,
    'Enter the 6 digits of the code',
    'Digite os 6 números do código',
  ],
  no_active_membership: [
    404,
    'No active membership found for this CPF',
    'Nenhum plano ativo encontrado para este CPF',
  ],
  first_access_done: [
    409,
    'This CPF already has a password. Sign in, or use "Forgot password".',
    'Este CPF já tem senha. Entre ou use "Esqueci a senha".',
  ],
  wrong_credentials: [
    401,
    'The sign-in or password is wrong',
    'Login ou senha incorretos',
  ],
  members_only: [
    403,
    'This app is for members. Staff sign in at the console.',
    'Este aplicativo é para associados. A equipe entra pelo console.',
  ],
  wrong_password: [403, 'The password is wrong', 'Senha incorreta'],
  email_shared: [
    409,
    'More than one member uses this e-mail. Use your CPF.',
    'Mais de um associado usa este e-mail. Use o seu CPF.',
  ],
  wrong_code: [
    400,
    'This code is wrong or has expired',
    'Este código está errado ou venceu',
  ],
  mail_unavailable: [
    502,
    'The e-mail could not be sent. Try again later.',
    'Não foi possível enviar o e-mail. Tente mais tarde.',
  ],
  totp_required: [
    401,
    'Enter the code from your authenticator app',
    'Digite o código do seu aplicativo autenticador',
  ],
  staff_email_taken: [
    409,
    'A staff login already uses this e-mail',
    'Já existe um login da equipe com este e-mail',
  ],
  identity_needs_video: [
    409,
    'Identity is confirmed during a video call with the member',
    'A identidade é confirmada durante uma videochamada com o associado',
  ],
};
