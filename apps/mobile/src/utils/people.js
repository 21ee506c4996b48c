import i18n from '../locales';

// "Nurse · COREN-SP 123456"
export const credentialsOf = ({role, registryNumber}) =>
  [i18n.t(`roles.${role}`), registryNumber].filter(Boolean).join(' · ');

export const firstNameOf = (person) => person?.name.split(' ')[0];
