export default {
  en: {
    medicines: {
      title: 'Medicine',
      nearMatch: 'Near match',
      off: '{{discountPct}}% off',
      noDiscount: 'No discount',
      maximum: 'Maximum price {{price}}',
      per: {
        unit: '{{price}} each',
        ml: '{{price}} per ml',
        g: '{{price}} per g',
      },
      withCard: 'With your card',
      saving: 'You save {{amount}}',
      listDate: 'Price list of {{date}}',
      withdrawn: 'No longer discounted',
      withdrawnHint:
        'This medicine has left the discount list. Ask the pharmacy for its price.',
      blocked: {
        inactive: 'Membership inactive',
        expired: 'Your card has expired',
        hint: 'Pharmacies cannot give you this discount for now.',
      },
      findPharmacy: 'Find pharmacy',
      remind: 'Remind me',
      facts: {
        activeIngredient: 'Active ingredient',
        presentation: 'As written in the price list',
        barcodes: 'Barcode',
      },
      search: {
        title: 'Search medicines',
        entryHint: 'See the price with your discount',
        label: 'Name, ingredient or barcode',
        placeholder: 'Name or barcode',
        start: 'What is on your prescription?',
        startHint:
          'Type at least 2 characters of the brand or ingredient, as best you can read it. Add the strength if you know it: dipirona 500.',
        recent: 'Recent searches',
        clearRecent: 'Clear',
        searching: 'Searching…',
        results_one: '1 result',
        results_other: '{{count}} results',
        noExact:
          'No exact match. Check the name and strength: similar names can be different medicines.',
        none: 'No registered medicine matches',
        noneHint:
          'Try the active ingredient, the first letters only, or the barcode number on the box.',
      },
      cheaper: {
        title: 'Same medicine, lower price',
        ask: 'Ask your pharmacist',
        askHint:
          'Same ingredients, strength, form and release type. This service does not prescribe or swap medicines.',
        none: 'We found none that costs less per unit.',
        uncertain:
          'We cannot compare this medicine with certainty. Ask your pharmacist about other options.',
      },
      saved: {
        title: 'My medicines',
        hint: 'Keep their prices beside your card',
        summary_one: '1 medicine · {{total}}',
        summary_other: '{{count}} medicines · {{total}}',
        total: 'Total for one box of each',
        checked: 'Prices checked {{when}}',
        add: 'Save to My medicines',
        isSaved: 'Saved',
        remove: 'Saved. Remove from My medicines',
        added: 'Saved to My medicines',
        removed: 'Removed from My medicines',
        addAnother: 'Add a medicine',
        showCard: 'Show my card',
        empty: 'No saved medicines yet',
        emptyHint:
          'Save the ones you buy often. Their prices stay beside your card, even with no connection.',
      },
    },
  },
  pt: {
    medicines: {
      title: 'Medicamento',
      nearMatch: 'Resultado aproximado',
      off: '{{discountPct}}% de desconto',
      noDiscount: 'Sem desconto',
      maximum: 'Preço máximo {{price}}',
      per: {
        unit: '{{price}} cada',
        ml: '{{price}} por ml',
        g: '{{price}} por g',
      },
      withCard: 'Com a sua carteirinha',
      saving: 'Você economiza {{amount}}',
      listDate: 'Lista de preços de {{date}}',
      withdrawn: 'Fora da lista de descontos',
      withdrawnHint:
        'Este medicamento não tem mais desconto. Consulte o preço na farmácia.',
      blocked: {
        inactive: 'Plano inativo',
        expired: 'Sua carteirinha venceu',
        hint: 'Por enquanto, as farmácias não podem dar este desconto.',
      },
      findPharmacy: 'Encontrar farmácia',
      remind: 'Lembrete',
      facts: {
        activeIngredient: 'Princípio ativo',
        presentation: 'Como está na lista de preços',
        barcodes: 'Código de barras',
      },
      search: {
        title: 'Buscar medicamentos',
        entryHint: 'Veja o preço com o seu desconto',
        label: 'Nome, princípio ativo ou código de barras',
        placeholder: 'Nome ou código',
        start: 'O que está na sua receita?',
        startHint:
          'Digite pelo menos 2 letras da marca ou do princípio ativo, do jeito que conseguir ler. Se souber, inclua a dose: dipirona 500.',
        recent: 'Buscas recentes',
        clearRecent: 'Limpar',
        searching: 'Buscando…',
        results_one: '{{count}} resultado',
        results_other: '{{count}} resultados',
        noExact:
          'Nada igual ao que você digitou. Confira o nome e a dose: nomes parecidos podem ser outros remédios.',
        none: 'Nenhum medicamento cadastrado corresponde à busca',
        noneHint:
          'Tente o princípio ativo, só as primeiras letras ou o número do código de barras da caixa.',
      },
      cheaper: {
        title: 'Mesmo medicamento, menor preço',
        ask: 'Pergunte ao farmacêutico',
        askHint:
          'Mesmo princípio ativo, dose, forma e tipo de liberação. Este serviço não prescreve nem troca medicamentos.',
        none: 'Não encontramos outro com preço menor por unidade.',
        uncertain:
          'Não conseguimos comparar este medicamento com segurança. Pergunte ao farmacêutico sobre outras opções.',
      },
      saved: {
        title: 'Meus medicamentos',
        hint: 'Tenha os preços junto da carteirinha',
        summary_one: '{{count}} medicamento · {{total}}',
        summary_other: '{{count}} medicamentos · {{total}}',
        total: 'Total para uma caixa de cada',
        checked: 'Preços conferidos em {{when}}',
        add: 'Salvar em Meus medicamentos',
        isSaved: 'Salvo',
        remove: 'Salvo. Remover de Meus medicamentos',
        added: 'Salvo em Meus medicamentos',
        removed: 'Removido de Meus medicamentos',
        addAnother: 'Adicionar medicamento',
        showCard: 'Mostrar carteirinha',
        empty: 'Nenhum medicamento salvo',
        emptyHint:
          'Salve os que você compra sempre. Os preços ficam junto da carteirinha, mesmo sem internet.',
      },
    },
  },
};
