import {isValidCpf} from '@brazilian-utils/brazilian-utils/is-valid-cpf';

// Null unless the text is a CPF, with or without punctuation and spaces.
export const readCpf = (text) => {
  const digits = text.replace(/[\s.\-–/]/g, '');
  return /^\d{11}$/.test(digits) && isValidCpf(digits) ? digits : null;
};

// Also masks a partly typed CPF.
export const formatCpf = (text) =>
  text
    .replace(/\D/g, '')
    .slice(0, 11)
    .replace(/^(\d{3})(\d)/, '$1.$2')
    .replace(/^(\d{3}\.\d{3})(\d)/, '$1.$2')
    .replace(/^(\d{3}\.\d{3}\.\d{3})(\d)/, '$1-$2');
