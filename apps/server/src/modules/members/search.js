import {readCardNumber} from '@telehealth/rules/schemas/members';
import {digitsOf, fold} from '@telehealth/rules/text';
import {sql} from 'kysely';

const MAX_WORDS = 8;
// Words with more entries than this are all just common.
const COMMON = 1000;
// Sorts after every character of a folded name.
const LAST = '\u{10ffff}';

const startsWith = (column, start) =>
  sql`${sql.ref(column)} >= ${start} and ${sql.ref(column)} < ${start}::text || ${LAST}::text`;

const byIdentifier = (text) => (eb) => {
  if (text.includes('@')) {
    return eb('email', '=', text.toLowerCase());
  }
  const card = eb('cardNumber', '=', readCardNumber(text));
  const digits = digitsOf(text);
  return /\p{L}/u.test(text) || !digits
    ? card
    : eb.or([
        card,
        eb('cpf', '=', digits.padStart(11, '0')),
        eb('phoneTail', '=', digits.slice(-8)),
      ]);
};

const rarestOf = async (db, words) => {
  if (words.length === 1) {
    return words[0];
  }
  const {rows} = await sql`
    select typed from unnest(${words}::text[]) typed
    order by (select count(*) from (
      select from member_words where ${startsWith('word', sql`typed`)} order by word limit ${COMMON}) entries),
      length(typed) desc
    limit 1`.execute(db);
  return rows[0].typed;
};

// `coalesce` hides the patterns from the planner, which would expect almost no
// matches and so gather and sort every entry of the word. LIKE is the quick sieve.
const hasAll = (words) =>
  sql`coalesce(search_name like all(${words.map((word) => `%${word}%`)}::text[])
    and search_name ~ all(${words.map((word) => `\\m${word}`)}::text[]), false)`;

// Walks the index of the rarest word, and checks the others on the way.
const byWords = async (db, words, {status, limit}) =>
  db
    .selectFrom('memberWords')
    .select(['memberId as id', 'searchName'])
    .where(startsWith('word', await rarestOf(db, words)))
    .where(hasAll(words))
    .$if(Boolean(status), (query) =>
      query.where(
        'memberId',
        'in',
        db.selectFrom('members').select('id').where('status', '=', status),
      ),
    )
    .orderBy('word')
    .orderBy('memberId')
    .limit(limit * 2)
    .execute()
    .then((found) =>
      found.sort((a, b) => a.searchName.localeCompare(b.searchName)),
    );

// An exact identifier first, then names that start as typed, then any other
// name with a word starting with each typed word.
export const findMemberIds = async (db, text, {status, limit}) => {
  const name = fold(text);
  const words = [...new Set(name.match(/[a-z0-9]+/g))].slice(0, MAX_WORDS);
  const members = db
    .selectFrom('members')
    .select('id')
    .$if(Boolean(status), (query) => query.where('status', '=', status))
    .limit(limit);
  const steps = [() => members.where(byIdentifier(text)).execute()];
  if (/^[^@]*[a-z][^@]*$/.test(name)) {
    steps.push(
      () =>
        members
          .where(startsWith('searchName', name))
          .orderBy('searchName')
          .execute(),
      () => byWords(db, words, {status, limit}),
    );
  }
  const ids = new Set();
  for (const step of steps) {
    if (ids.size < limit) {
      (await step()).forEach(({id}) => ids.add(id));
    }
  }
  return [...ids].slice(0, limit);
};
