import i18n from '../locales';

// "Chat, 2 unread", or the label alone.
export const withUnread = (label, count) =>
  count > 0 ? i18n.t('common.unread', {label, count}) : label;
