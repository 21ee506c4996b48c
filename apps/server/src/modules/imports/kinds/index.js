import {medicines} from './medicines.js';
import {members} from './members.js';
import {pharmacies} from './pharmacies.js';

// A kind is named after its table, and has:
//   columns   for each field, its `headings` in order of preference and its `read`er
//   toRecord  in the reading thread: values → {key, keyField, given, defaults}
//   unique    what no two rows of a file may share
//   find      the stored row for each record of a batch
//   settle    what the record sets on its stored row; may throw a RowFault
//   applied   announces the import, given the ids of the changed rows
export const KINDS = {members, medicines, pharmacies};
