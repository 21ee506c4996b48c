import {setTimeout as sleep} from 'node:timers/promises';
import Papa from 'papaparse';

const checkDigit = (digits) => {
  const sum = [...digits].reduce(
    (total, digit, at) => total + digit * (digits.length + 1 - at),
    0,
  );
  return ((sum * 10) % 11) % 10;
};

// A different valid CPF for each index.
export const cpfAt = (index) => {
  const base = String(700_000_001 + index * 7);
  const withFirst = base + checkDigit(base);
  return withFirst + checkDigit(withFirst);
};

export const memberAt = (index, changes) => ({
  cpf: cpfAt(index),
  name: `Pessoa Fictícia ${index}`,
  birthDate: '1980-01-31',
  email: '',
  phone: '',
  planName: 'Família',
  cardNumber: `9${String(index).padStart(9, '0')}`,
  cardValidUntil: '2030-12-31',
  status: 'active',
  ...changes,
});

export const csvOf = (rows) => Papa.unparse(rows);

// Polls a console import until its step has ended.
export const outcomeOf = async (admin, job) => {
  while (['previewing', 'applying'].includes(job.state)) {
    await sleep(50);
    job = await admin.get(`/api/admin/imports/${job.id}`);
  }
  return job;
};

export const previewAs = async (admin, kind, content, name = 'file.csv') =>
  outcomeOf(
    admin,
    await admin.upload(
      `/api/admin/imports?kind=${kind}`,
      {},
      new File([content], name),
    ),
  );

export const applyAs = async (admin, {id, revision}, options) =>
  outcomeOf(
    admin,
    await admin.post(`/api/admin/imports/${id}/apply`, {revision, ...options}),
  );
