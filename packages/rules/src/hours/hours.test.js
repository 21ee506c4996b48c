import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {periodBetween, readOpeningHours} from './read.js';
import {openingStatus, wallClock} from './status.js';
import {writeOpeningHours} from './write.js';

const statusAt = (text, instant, timeZone = 'America/Sao_Paulo') =>
  openingStatus(
    readOpeningHours(text).schedule,
    wallClock(new Date(instant), timeZone),
  );

for (const [typed, meaning] of Object.entries({
  'Su-Sa 09:15-21:00': 'Mo-Su 09:15-21:00',
  'Mo-Su, PH 06:00-23:10': 'Mo-Su 06:00-23:10; PH 06:00-23:10',
  '08:00-22:00; Su off': 'Mo-Sa 08:00-22:00; Su off',
  'Mo-Su 08:00-22:00; We 09:00-10:00':
    'Mo-Tu 08:00-22:00; We 09:00-10:00; Th-Su 08:00-22:00',
  'Mo-Tu 08:00-12:00, Tu 14:00-18:00':
    'Mo 08:00-12:00; Tu 08:00-12:00,14:00-18:00; We-Su off',
  'Aberto 24 horas': '24/7',
  '00:00 às 23:59': '24/7',
  'das 21:00h às 05:00h': 'Mo-Su 21:00-05:00',
  'das 7h às 0h': 'Mo-Su 07:00-24:00',
  '2ª a 6ª: 8 às 18': 'Mo-Fr 08:00-18:00; Sa-Su off',
  'Segunda-feira à sexta-feira, 7h30 até 12h e 13h às 19h45.':
    'Mo-Fr 07:30-12:00,13:00-19:45; Sa-Su off',
  'Seg–Sáb 7h-21h | Dom. e feriados: fechado':
    'Mo-Sa 07:00-21:00; Su off; PH off',
  'Dias úteis 7h-20h, fins de semana 24h':
    'Mo-Fr 07:00-20:00; Sa-Su 00:00-24:00',
  'Todos os dias 8h-22h, domingo 9h-13h': 'Mo-Sa 08:00-22:00; Su 09:00-13:00',
  '9h às 19h de terça a sábado (exceto feriados)':
    'Mo off; Tu-Sa 09:00-19:00; Su off; PH off',
  'Todos os dias, exceto domingos, das 8h às 20h': 'Mo-Sa 08:00-20:00; Su off',
  Fechado: 'Mo-Su off',
})) {
  test(`reads "${typed}"`, () => {
    assert.equal(writeOpeningHours(readOpeningHours(typed).schedule), meaning);
  });
}

test('hours that are not certain are not understood', () => {
  for (const text of [
    '',
    'A combinar',
    'Seg a sex',
    '8-6',
    'Mo-Fr 08:00-25:00',
    'Mo-Fr 08:70-18:00',
    'Mo-Fr 08:00-18:00; Dec 25 off',
    '8h às 18h (plantão até às 22h)',
    '8h às 18h, sábado 8h às 12h',
    '8h às 22h, exceto domingo 9h às 13h',
    'Seg a sex 8h às 18h, fechado 12h às 13h',
  ]) {
    assert.equal(readOpeningHours(text), null, text);
  }
});

test('what the editor writes is read back unchanged', async () => {
  const time = fc.nat(287).map((step) => step * 5);
  const day = fc
    .array(fc.tuple(time, time), {maxLength: 2})
    .map((pairs) =>
      pairs.map((pair) => periodBetween(...pair)).sort(([a], [b]) => a - b),
    );
  await fc.assert(
    fc.property(
      fc.array(day, {minLength: 7, maxLength: 7}),
      fc.option(day),
      (week, holiday) => {
        const schedule = [...week, holiday];
        assert.deepEqual(
          readOpeningHours(writeOpeningHours(schedule)).schedule,
          schedule,
        );
      },
    ),
  );
});

test("one instant is judged on each pharmacy's own clock", () => {
  const instant = '2027-03-10T21:00:00Z';
  assert.deepEqual(statusAt('Mo-Fr 08:00-18:00', instant), {
    openNow: false,
    nextChange: {inDays: 1, weekday: 3, time: '08:00'},
  });
  assert.deepEqual(statusAt('Mo-Fr 08:00-18:00', instant, 'America/Manaus'), {
    openNow: true,
    nextChange: {inDays: 0, weekday: 2, time: '18:00'},
  });
  assert.equal(
    readOpeningHours('8h às 18h (horário de Brasília)').timeZone,
    'America/Sao_Paulo',
  );
});

test("Sunday's night shift runs into Monday, and not into Sunday", () => {
  assert.equal(
    statusAt('Su 20:00-06:00', '2027-03-15T05:59-03:00').openNow,
    true,
  );
  assert.equal(
    statusAt('Su 20:00-06:00', '2027-03-15T06:00-03:00').openNow,
    false,
  );
  assert.equal(
    statusAt('Su 20:00-06:00', '2027-03-14T05:00-03:00').openNow,
    false,
  );
});

test('whole days join up, and 24/7 never closes', () => {
  const now = '2027-03-10T23:59-03:00';
  assert.deepEqual(statusAt('24/7', now), {openNow: true, nextChange: null});
  assert.deepEqual(statusAt('off', now), {openNow: false, nextChange: null});
  assert.deepEqual(statusAt('Mo-Sa 00:00-24:00', now).nextChange, {
    inDays: 4,
    weekday: 6,
    time: '00:00',
  });
});

test('national holidays count only where the hours mention them', () => {
  for (const holiday of ['2027-04-21T10:00-03:00', '2027-03-26T10:00-03:00']) {
    assert.equal(statusAt('Mo-Sa 08:00-20:00; PH off', holiday).openNow, false);
    assert.equal(statusAt('Mo-Sa 08:00-20:00', holiday).openNow, true);
  }
});
