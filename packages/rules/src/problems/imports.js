export default {
  import_unreadable: [
    415,
    'This file cannot be read. Save it as CSV or XLSX, without a password.',
    'Não foi possível ler este arquivo. Salve-o como CSV ou XLSX, sem senha.',
  ],
  import_encoding: [
    415,
    'The accents in this file cannot be read with certainty. Save it as CSV UTF-8 or XLSX.',
    'Não dá para ler com segurança os acentos deste arquivo. Salve-o como CSV UTF-8 ou XLSX.',
  ],
  import_empty: [
    400,
    'The file has no rows of data',
    'O arquivo não tem linhas de dados',
  ],
  import_too_many_rows: [
    413,
    'The file has more than 1,000,000 rows. Split it.',
    'O arquivo tem mais de 1.000.000 de linhas. Divida-o.',
  ],
  import_too_heavy: [
    413,
    'The file holds too much to read at once. Split it, or remove unused columns.',
    'O arquivo tem dados demais para ler de uma vez. Divida-o ou tire as colunas sem uso.',
  ],
  import_broken_quotes: [
    400,
    'A quotation mark in row {row} is never closed, so the rows after it cannot be told apart',
    'As aspas da linha {row} não são fechadas, então não dá para separar as linhas seguintes',
  ],
  import_columns_missing: [
    400,
    'Missing columns: {columns}',
    'Faltam colunas: {columns}',
  ],
  import_column_choice: [
    400,
    'Several columns could be {field}. Choose one: {choices}',
    'Mais de uma coluna pode ser {field}. Escolha uma: {choices}',
  ],
  import_column_unknown: [
    400,
    'The file has no column "{name}". It has: {choices}',
    'O arquivo não tem a coluna "{name}". Ele tem: {choices}',
  ],
  import_field_unknown: [
    400,
    'There is no field "{name}". The fields are: {choices}',
    'Não existe o campo "{name}". Os campos são: {choices}',
  ],
  import_not_consumer_price: [
    400,
    '"{name}" is not a consumer price. Choose a PMC column.',
    '"{name}" não é um preço ao consumidor. Escolha uma coluna PMC.',
  ],
  import_sheet_choice: [
    400,
    'Choose one of these sheets: {choices}',
    'Escolha uma destas planilhas: {choices}',
  ],
  import_bad_rows: [
    400,
    'Nothing was written. Correct the rows with errors, or choose to skip them.',
    'Nada foi gravado. Corrija as linhas com erro ou escolha ignorá-las.',
  ],
  import_conflict: [
    409,
    'Someone changed the same data meanwhile, so nothing was written. Try again.',
    'Alguém alterou os mesmos dados nesse meio-tempo, e nada foi gravado. Tente de novo.',
  ],
  import_out_of_turn: [
    409,
    'This import has moved on. Check its latest state.',
    'Esta importação já avançou. Confira a situação atual.',
  ],
  import_interrupted: [
    503,
    'The import was interrupted, and nothing was written. Try again.',
    'A importação foi interrompida, e nada foi gravado. Tente de novo.',
  ],

  row_duplicate: [400, 'Duplicate of row {row}', 'Repete a linha {row}'],
  row_misaligned: [
    400,
    'The cells do not line up with the headings. Look for a missing cell or an extra separator.',
    'As células não batem com o cabeçalho. Procure uma célula faltando ou um separador a mais.',
  ],
  row_needs_columns: [
    400,
    'Not registered yet, and a new one needs these columns: {columns}',
    'Ainda não tem cadastro, e um novo precisa destas colunas: {columns}',
  ],
  cell_empty: [400, 'The cell is empty', 'A célula está vazia'],
  cell_error: [
    400,
    'The cell holds a spreadsheet error',
    'A célula contém um erro da planilha',
  ],
  cell_became_date: [
    400,
    'A spreadsheet turned this value into a date. Type it again.',
    'Uma planilha transformou este valor em data. Digite-o de novo.',
  ],
  cell_lost_digits: [
    400,
    'A spreadsheet rounded this number and lost digits. Format the column as text and type it again.',
    'Uma planilha arredondou este número e perdeu dígitos. Formate a coluna como texto e digite-o de novo.',
  ],
  cell_garbled: [
    400,
    'Some letters were damaged. Save the original as XLSX or CSV UTF-8.',
    'Algumas letras estão corrompidas. Salve o original como XLSX ou CSV UTF-8.',
  ],
  cell_ambiguous_amount: [
    400,
    'The separator could mark thousands or decimals. Write it as 1234,00 or 1,23.',
    'O separador pode ser de milhar ou de decimais. Escreva como 1234,00 ou 1,23.',
  ],
  cell_not_cents: [
    400,
    'This column takes whole cents, such as 3590',
    'Esta coluna leva centavos inteiros, como 3590',
  ],
  cell_month_first: [
    400,
    'This file has dates with the month first. Write them as DD/MM/YYYY or YYYY-MM-DD.',
    'Este arquivo tem datas com o mês antes do dia. Escreva-as como DD/MM/AAAA ou AAAA-MM-DD.',
  ],
  cell_short_year: [
    400,
    'Write the year with four digits',
    'Escreva o ano com quatro dígitos',
  ],
  cell_not_yes_no: [400, 'Write yes or no', 'Escreva sim ou não'],
};
