import {act, screen} from '@testing-library/react-native';
import {alarmOf} from '../../../../packages/rules/testing/alarms';
import {scriptCareThread} from '../../testing/care';
import {openRoute, renderApp} from '../../testing/render';
import {DOCUMENT, MEDICINE, NEWS_ITEM, SESSION} from '../../testing/samples';
import {CONFIG, MEMBER, server} from '../../testing/server';
import {configQuery} from '../services/account';
import {documentsQuery} from '../services/documents';
import {queryClient} from '../services/queries';
import {socket} from '../services/socket';
import {alarmSaved} from '../store/alarms';
import {changeAlarms} from '../store/alarms/actions';
import {navigationRef} from '../utils/navigation';
import {fromAreas} from '.';

const ALARM = alarmOf();
const WAITING_CALL = {
  id: 'call-1',
  kind: 'care',
  state: 'waiting',
  queuePos: 2,
  version: 1,
  createdAt: new Date().toISOString(),
};

const startWaiting = () => {
  server.on('GET /api/calls', {items: [WAITING_CALL]});
  socket.announce('call.changed', WAITING_CALL);
};
const outdateApp = () => {
  server.on('GET /api/config', {...CONFIG, minimumAppVersion: '99.0.0'});
  return queryClient.invalidateQueries(configQuery);
};

// For each route: a text that it shows, and what it needs in order to open.
const SCREENS = {
  Update: {shows: /update/i, prepare: outdateApp},
  SignIn: {shows: 'First access'},
  FirstAccess: {shows: 'Create password'},
  ForgotPassword: {shows: /code/},
  ResetPassword: {shows: 'Send another code', params: {login: MEMBER.email}},
  Tabs: {shows: /not a medical consultation/},
  Card: {shows: 'Essencial'},
  Record: {shows: 'Vaccines'},
  RecordEntry: {shows: 'Save', params: {kind: 'vaccine'}},
  RecordReaders: {shows: /read/},
  Profile: {shows: '529.982.247-25'},
  Password: {shows: 'Save new password'},
  RecoveryEmail: {shows: /member@example.com/},
  Language: {shows: /Português/},
  MyData: {shows: /delet/i},
  Chat: {shows: /consultation/},
  SessionChat: {
    shows: 'Only your psychologist will read it.',
    params: {threadId: MEMBER.careThreadId},
  },
  ChatPhoto: {shows: 'Photo', params: {imageUrl: '/api/images/1'}},
  Call: {shows: 'Waiting for a professional', prepare: startWaiting},
  Alarms: {shows: 'Alarms'},
  AlarmEditor: {shows: 'Every day at 08:00'},
  AlarmHistory: {
    shows: 'Done, month by month',
    params: {id: ALARM.id},
    prepare: () => changeAlarms(alarmSaved(ALARM)),
  },
  AlarmSettings: {shows: 'Notifications are on'},
  Psychology: {shows: 'Talk now'},
  Sessions: {shows: /Helena Duarte/},
  Session: {shows: /Helena Duarte/, params: {id: SESSION.id}},
  BookSession: {shows: 'First available'},
  DeviceCheck: {shows: /microphone/i},
  Consent: {shows: /agree/i},
  SafetyPlan: {shows: /safety plan/i},
  EmergencyContact: {shows: 'Save'},
  MedicineSearch: {shows: 'What is on your prescription?'},
  Medicine: {shows: 'R$ 35,00', params: {id: MEDICINE.id}},
  SavedMedicines: {shows: 'No saved medicines yet'},
  Pharmacies: {shows: 'We could not find where you are'},
  Purchases: {shows: 'No purchases yet'},
  Documents: {shows: DOCUMENT.title},
  NewDocument: {shows: 'Camera', params: {kind: 'prescription'}},
  Document: {
    shows: DOCUMENT.title,
    params: {id: DOCUMENT.id},
    prepare: () => queryClient.fetchQuery(documentsQuery),
  },
  News: {shows: NEWS_ITEM.title},
  NewsItem: {shows: NEWS_ITEM.body, params: {item: NEWS_ITEM}},
};

const listOf = (...items) => ({items, nextOffset: null});

beforeEach(() => {
  scriptCareThread();
  Object.entries({
    '/api/calls': listOf(),
    '/api/sessions': listOf(SESSION),
    '/api/psychologists': listOf(SESSION.psychologist),
    [`/api/members/${MEMBER.id}/psychology`]: {consentRequired: true},
    [`/api/medicines/${MEDICINE.id}`]: MEDICINE,
    '/api/saved-medicines': listOf(),
    '/api/purchases': listOf(),
    '/api/documents': listOf(DOCUMENT),
    '/api/news': listOf(NEWS_ITEM),
    [`/api/news/${NEWS_ITEM.id}`]: NEWS_ITEM,
  }).forEach(([path, answer]) => server.on(`GET ${path}`, answer));
});

const ROUTE_TABLE = fromAreas('routes');

test('every route is listed here', () => {
  expect(Object.keys(SCREENS).sort()).toEqual(
    ROUTE_TABLE.map(({name}) => name).sort(),
  );
});

test.each(ROUTE_TABLE)('$name renders', async ({name, access}) => {
  const {shows, params, prepare} = SCREENS[name];
  await renderApp({member: access === 'guest' ? null : {}});
  await act(async () => prepare?.());
  await openRoute(name, params);
  expect(await screen.findAllByText(shows)).not.toEqual([]);
  expect(navigationRef.getRootState().routes.at(-1).name).toBe(name);
});

test.each([
  ['Care', 'Psychology'],
  ['Benefits', 'Search medicines'],
  ['MyHealth', 'Prescriptions and certificates'],
  ['More', 'Profile'],
])('the %s tab renders', async (tab, shows) => {
  await renderApp({route: 'Tabs', params: {screen: tab}});
  expect(await screen.findByText(shows)).toBeOnTheScreen();
});
