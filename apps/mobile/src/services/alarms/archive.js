import {mergeRows} from '@telehealth/rules/alarms/log';
import {fromByteArray, toByteArray} from 'base64-js';
import {deflateSync, inflateSync, strFromU8, strToU8} from 'fflate';
import {alarmsVault} from '../vault';

// Old log rows, one compressed value a month. Only History and the export read them.
const PREFIX = 'log/';

// Times are kept as differences, which compress far better.
const pack = (rows) => {
  const tuples = rows.map(
    ({alarmId, slot, wall, dueAt, result, at, ...rest}) => [
      alarmId,
      wall,
      slot === wall ? 0 : slot,
      dueAt - Date.parse(`${wall}:00Z`),
      result,
      at - dueAt,
      rest,
    ],
  );
  return fromByteArray(deflateSync(strToU8(JSON.stringify(tuples))));
};

const unpack = (text) =>
  JSON.parse(strFromU8(inflateSync(toByteArray(text)))).map(
    ([alarmId, wall, slot, offset, result, delay, rest]) => {
      const dueAt = Date.parse(`${wall}:00Z`) + offset;
      return {
        alarmId,
        slot: slot || wall,
        wall,
        dueAt,
        result,
        at: dueAt + delay,
        ...rest,
      };
    },
  );

export const readMonth = async (month) => {
  const packed = await alarmsVault.getItem(PREFIX + month);
  return packed ? unpack(packed) : [];
};

export const readArchive = async () => {
  const keys = (await alarmsVault.getAllKeys()).filter((key) =>
    key.startsWith(PREFIX),
  );
  const months = await Promise.all(
    keys.map((key) => readMonth(key.slice(PREFIX.length))),
  );
  return months.flat();
};

// Rejects, and leaves the month as it is, if what it holds can't be read.
export const addToMonth = async (month, rows) =>
  alarmsVault.setItem(
    PREFIX + month,
    pack(mergeRows(await readMonth(month), rows)),
  );
