export default {
  en: {
    titles: {
      members: 'Import members',
      medicines: 'Import medicines',
      pharmacies: 'Import pharmacies',
    },
    subjects: {
      members: 'Member',
      medicines: 'Medicine',
      pharmacies: 'Pharmacy',
    },
    drop: 'Drop a CSV or XLSX file here',
    choose: 'Choose a file',
    expected: {
      members:
        'One member to a row: CPF, name, birth date, plan, card number and validity. To change only a status, the CPF and status are enough.',
      medicines:
        'The CMED price list as it was published, or your own list with name, ingredient, presentation and price.',
      pharmacies:
        'One pharmacy to a row: name, address and city, and if you have them CNPJ, state, postcode, coordinates and hours.',
    },
    limits: 'Up to 100 MB. Nothing is written until you confirm the preview.',
    steps: {
      uploading: 'Sending the file',
      starting: 'Working',
      waiting: 'Waiting for another import',
      reading: 'Reading the file',
      comparing: 'Comparing with what is stored',
      writing: 'Writing',
    },
    questions: {
      import_columns_missing:
        'No column was found for: {{fields}}. Choose it above, or use another file.',
      import_column_choice:
        'The file has several columns for “{{fields}}”. Choose the one that applies.',
      import_sheet_choice:
        'Several sheets hold data. Choose the one to import.',
    },
    sheet: 'Sheet',
    priceColumn: 'Price column (PMC)',
    listDate: 'Date of the price list',
    listDateHint: 'If blank, new prices get today’s date.',
    listDateInFile: 'Read from the file. Type another to replace it.',
    discountPct: 'Discount for new medicines',
    discountHint: 'Existing discounts are kept.',
    columns: 'Columns: {{used}} of {{total}} used, headings in row {{row}}',
    notUsed: 'Not imported',
    likely: 'Likely columns',
    others: 'Other columns',
    example: 'First row: {{example}}',
    unused: 'Not imported: {{headings}}',
    counts: {
      created: 'New',
      updated: 'Changed',
      unchanged: 'Unchanged',
      skipped: 'Skipped',
      errorCount: 'With errors',
    },
    notes: {
      members:
        'Members missing from the file are left alone. Deleted accounts are skipped.',
      medicines:
        'Rows with a zero or blank price are skipped. Medicines missing from the file are left alone.',
      pharmacies:
        'New pharmacies are accredited unless the file says otherwise. Those missing from the file are left alone.',
    },
    row: 'Row',
    column: 'Column',
    value: 'Value',
    cause: 'Cause',
    change: 'Change',
    excerpt: 'Showing {{shown}} of {{total}}.',
    skipBadRows_one: 'Skip the row with an error',
    skipBadRows_other: 'Skip the {{total}} rows with errors',
    apply_one: 'Import 1 row',
    apply_other: 'Import {{total}} rows',
    nothingToWrite: 'This file changes nothing.',
    otherFile: 'Choose another file',
    done: 'Import finished',
    finish: 'Done',
  },
  pt: {
    titles: {
      members: 'Importar associados',
      medicines: 'Importar medicamentos',
      pharmacies: 'Importar farmácias',
    },
    subjects: {
      members: 'Associado',
      medicines: 'Medicamento',
      pharmacies: 'Farmácia',
    },
    drop: 'Solte aqui um arquivo CSV ou XLSX',
    choose: 'Escolher arquivo',
    expected: {
      members:
        'Um associado por linha: CPF, nome, nascimento, plano, número e validade da carteirinha. Para mudar só a situação, bastam CPF e situação.',
      medicines:
        'A lista de preços da CMED como foi publicada, ou uma lista sua com nome, substância, apresentação e preço.',
      pharmacies:
        'Uma farmácia por linha: nome, endereço e cidade e, se tiver, CNPJ, UF, CEP, coordenadas e horário.',
    },
    limits: 'Até 100 MB. Nada é gravado antes de você confirmar a prévia.',
    steps: {
      uploading: 'Enviando o arquivo',
      starting: 'Processando',
      waiting: 'Aguardando outra importação',
      reading: 'Lendo o arquivo',
      comparing: 'Comparando com o cadastro',
      writing: 'Gravando',
    },
    questions: {
      import_columns_missing:
        'Não encontramos coluna para: {{fields}}. Escolha acima ou use outro arquivo.',
      import_column_choice:
        'O arquivo tem várias colunas para “{{fields}}”. Escolha a que se aplica.',
      import_sheet_choice: 'Várias planilhas têm dados. Escolha qual importar.',
    },
    sheet: 'Planilha',
    priceColumn: 'Coluna de preço (PMC)',
    listDate: 'Data da lista de preços',
    listDateHint: 'Em branco, preços novos ficam com a data de hoje.',
    listDateInFile: 'Lida do arquivo. Digite outra para trocar.',
    discountPct: 'Desconto dos novos',
    discountHint: 'Os descontos atuais são mantidos.',
    columns:
      'Colunas: {{used}} de {{total}} em uso, cabeçalho na linha {{row}}',
    notUsed: 'Não importar',
    likely: 'Colunas prováveis',
    others: 'Outras colunas',
    example: 'Primeira linha: {{example}}',
    unused: 'Não importadas: {{headings}}',
    counts: {
      created: 'Novos',
      updated: 'Alterados',
      unchanged: 'Sem mudança',
      skipped: 'Ignorados',
      errorCount: 'Com erro',
    },
    notes: {
      members:
        'Associados fora do arquivo ficam como estão. Contas excluídas são ignoradas.',
      medicines:
        'Linhas com preço zero ou em branco são ignoradas. Medicamentos fora do arquivo ficam como estão.',
      pharmacies:
        'Farmácias novas entram credenciadas, salvo indicação do arquivo. As que estão fora dele ficam como estão.',
    },
    row: 'Linha',
    column: 'Coluna',
    value: 'Valor',
    cause: 'Motivo',
    change: 'Alteração',
    excerpt: 'Mostrando {{shown}} de {{total}}.',
    skipBadRows_one: 'Ignorar a linha com erro',
    skipBadRows_other: 'Ignorar as {{total}} linhas com erro',
    apply_one: 'Importar 1 linha',
    apply_other: 'Importar {{total}} linhas',
    nothingToWrite: 'Este arquivo não altera nada.',
    otherFile: 'Escolher outro arquivo',
    done: 'Importação concluída',
    finish: 'Concluir',
  },
};
