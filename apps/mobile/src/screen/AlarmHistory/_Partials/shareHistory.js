import {recordedDoses} from '@telehealth/rules/alarms/timeline';
import {dateOf, timeOf, wallAt} from '@telehealth/rules/zone';
import i18n from '../../../locales';
import {currentMoment} from '../../../services/alarms/moment';
import {shareText} from '../../../services/device/share';
import {readWholeLog} from '../../../store/alarms/actions';

const COLUMNS = ['date', 'time', 'result', 'doneAt'];
const READING_COLUMNS = ['systolic', 'diastolic', 'pulse'];
// Excel reads accents only after this mark.
const BYTE_ORDER_MARK = '\uFEFF';

// No cell holds the member's own text, so none needs quoting.
export const shareHistory = async (alarm) => {
  const {now, zone} = currentMoment();
  const rows = (await readWholeLog()).filter(
    ({alarmId}) => alarmId === alarm.id,
  );
  const doses = recordedDoses(rows, [], now);
  const readings = doses.some(({reading}) => reading) ? READING_COLUMNS : [];
  const lines = [
    [...COLUMNS, ...readings].map((name) =>
      i18n.t(`alarmHistory.columns.${name}`),
    ),
    ...doses.map(({wall, status, doneAt, reading}) => [
      dateOf(wall),
      timeOf(wall),
      i18n.t(`alarms.results.${status}`),
      doneAt && wallAt(doneAt, zone).replace('T', ' '),
      ...readings.map((name) => reading?.[name]),
    ]),
  ];
  const text = lines
    .map((cells) => `${cells.join(i18n.t('alarmHistory.separator'))}\r\n`)
    .join('');
  await shareText(BYTE_ORDER_MARK + text, {
    shownName: `${i18n.t('alarmHistory.title')} - ${alarm.title}.csv`,
    type: 'text/csv',
  });
};
