import alarms from './alarms';
import calls from './calls';
import documents from './documents';
import medicines from './medicines';
import member from './member';
import news from './news';
import pharmacies from './pharmacies';
import psychology from './psychology';

// An area plugs into the shell by exporting any of these. It is evaluated at
// start-up, so it leaves screens and heavy libraries to a route's `load`.
//
//   routes          [{name, load, access}]: see ScreenStack
//   layers          components above navigation while signed in
//   deviceLayers    the same, signed in or not
//   signInRows      components on Sign-in
//   careActions     components on Home's banner (given `tile`) and the Care tab
//   careRows        components on the Care tab
//   homeSections    components on Home
//   healthRows      components on My Health
//   moreRows        components on More
//   cardSections    components below the member card
//   countUnsent     (state) => how many things a sign-out would lose
//   wipe            removes the account's data that is outside the store,
//                   the query cache and the account vault
//   alarms          {exist(state), erase()}, for the question at sign-out
const AREAS = [
  member,
  calls,
  alarms,
  psychology,
  medicines,
  pharmacies,
  documents,
  news,
];

export const fromAreas = (slot) => AREAS.flatMap((area) => area[slot] ?? []);

export const Slot = ({name, ...props}) =>
  fromAreas(name).map((Part, index) => <Part key={index} {...props} />);

export const wipeAreas = () =>
  Promise.all(fromAreas('wipe').map((wipe) => wipe()));
