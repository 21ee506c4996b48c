export default {en: {}, pt: {}};
