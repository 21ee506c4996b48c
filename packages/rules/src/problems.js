import accounts from './problems/accounts.js';
import alarms from './problems/alarms.js';
import care from './problems/care.js';
import device from './problems/device.js';
import documents from './problems/documents.js';
import general from './problems/general.js';
import imports from './problems/imports.js';
import medicines from './problems/medicines.js';
import members from './problems/members.js';
import news from './problems/news.js';
import pharmacies from './problems/pharmacies.js';
import psychology from './problems/psychology.js';
import record from './problems/record.js';

// code: [HTTP status, English, Portuguese]. `{name}` is filled from `details`.
export const PROBLEMS = {
  ...accounts,
  ...alarms,
  ...care,
  ...device,
  ...documents,
  ...general,
  ...imports,
  ...medicines,
  ...members,
  ...news,
  ...pharmacies,
  ...psychology,
  ...record,
};

const entryFor = (code) =>
  Object.hasOwn(PROBLEMS, code) ? PROBLEMS[code] : PROBLEMS.unexpected;

export const problemText = (code, language = 'en', details = {}) => {
  const [, english, portuguese] = entryFor(code);
  const template = language.startsWith('pt') ? portuguese : english;
  return template.replace(/\{(\w+)\}/g, (_, name) => details[name] ?? '');
};

// The one error type for anything a person may be told, on server and clients.
export class Problem extends Error {
  constructor(code, {details, fields} = {}) {
    super(problemText(code, 'en', details));
    this.name = 'Problem';
    this.code = code;
    this.status = entryFor(code)[0];
    this.details = details;
    this.fields = fields;
  }

  toJSON() {
    const {code, message, details, fields} = this;
    return {code, message, details, fields};
  }
}

// A problem that a form shows beside one field.
export const fieldProblem = (field, code) =>
  new Problem(code, {fields: {[field]: code}});

// A schema's messages are problem codes; zod's own messages become the fallback.
export const fieldProblemCode = (message) =>
  Object.hasOwn(PROBLEMS, message) ? message : 'field_invalid';

export const invalidInput = (issues) => {
  const fields = {};
  for (const {path, message} of issues) {
    fields[path.join('.') || 'body'] ??= fieldProblemCode(message);
  }
  const causes = Object.entries(fields)
    .slice(0, 5)
    .map(([field, code]) => `${field}: ${problemText(code)}`);
  const problem = new Problem('invalid_input', {fields});
  problem.message += ` (${causes.join('; ')})`;
  return problem;
};

export const parseOrRefuse = (schema, input) => {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw invalidInput(result.error.issues);
  }
  return result.data;
};
