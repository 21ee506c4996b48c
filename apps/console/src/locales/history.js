export default {
  en: {
    title: 'History',
    when: 'When',
    who: 'Who',
    item: 'Item',
    what: 'What changed',
    commandLine: 'Command line',
    empty: 'No changes have been recorded.',
    older: 'Show older changes',
    true: 'yes',
    false: 'no',
    actions: {
      created: 'Added',
      imported: 'Imported: {{created}} added, {{updated}} updated',
    },
  },
  pt: {
    title: 'Histórico',
    when: 'Quando',
    who: 'Quem',
    item: 'Item',
    what: 'O que mudou',
    commandLine: 'Linha de comando',
    empty: 'Nenhuma alteração registrada.',
    older: 'Mostrar alterações anteriores',
    true: 'sim',
    false: 'não',
    actions: {
      created: 'Cadastro',
      imported: 'Importação (novos: {{created}}, atualizados: {{updated}})',
    },
  },
};
