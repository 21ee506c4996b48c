export default {
  en: {
    title: 'History',
    of: 'History of {{name}}',
    when: 'When',
    who: 'Who',
    item: 'Item',
    what: 'What changed',
    commandLine: 'Command line',
    empty: 'No changes have been recorded.',
    older: 'Show older changes',
    actions: {
      created: 'Added',
      imported: 'Imported: {{created}} added, {{updated}} updated',
      discounted: 'Bulk discount of {{discountPct}}% (medicines: {{updated}})',
      keyIssued: 'Issued the counter key “{{label}}”',
      keyRevoked: 'Revoked the counter key “{{label}}”',
    },
  },
  pt: {
    title: 'Histórico',
    of: 'Histórico de {{name}}',
    when: 'Quando',
    who: 'Quem',
    item: 'Item',
    what: 'O que mudou',
    commandLine: 'Linha de comando',
    empty: 'Nenhuma alteração registrada.',
    older: 'Mostrar alterações anteriores',
    actions: {
      created: 'Cadastro',
      imported: 'Importação (novos: {{created}}, atualizados: {{updated}})',
      discounted:
        'Desconto em lote de {{discountPct}}% (medicamentos: {{updated}})',
      keyIssued: 'Emitiu a chave de balcão “{{label}}”',
      keyRevoked: 'Revogou a chave de balcão “{{label}}”',
    },
  },
};
