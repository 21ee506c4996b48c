import {createSlice} from '@reduxjs/toolkit';
import {isLiveCall} from '@telehealth/rules/calls';

const initialState = {
  // The latest call, live or not.
  call: null,
  // Whether the member has answered it, or hung up, in this run of the app.
  joined: false,
  left: false,
  // An answer is on its way to the server.
  answering: false,
  // How the call is to start: {muted, cameraOff, audioOnly}.
  devices: {},
  speaker: true,
  // By channel: 'accepted', then 'recorded' once the server knows.
  disclaimers: {},
};

const begin = (state, call, devices = {}) => ({
  ...initialState,
  disclaimers: state.disclaimers,
  call,
  devices,
});

const isCurrent = (state, call) => state.call?.id === call.id;

const newerOf = (state, call) =>
  isCurrent(state, call) && state.call.version > call.version
    ? state.call
    : call;

const slice = createSlice({
  name: 'call',
  initialState,
  reducers: {
    callRequested: (state, {payload: {call, devices}}) =>
      begin(state, newerOf(state, call), devices),
    // Copies come by socket and by HTTP, in any order.
    callChanged: (state, {payload: call}) => {
      if (isCurrent(state, call)) {
        state.call = newerOf(state, call);
      } else if (isLiveCall(call) && (state.left || !isLiveCall(state.call))) {
        return begin(state, call);
      }
    },
    queueMoved: (state, {payload: place}) => {
      if (isCurrent(state, place) && state.call.state === 'waiting') {
        state.call.queuePos = place.queuePos;
      }
    },
    callJoined: (state) => {
      state.joined = true;
      state.answering = true;
    },
    answerSettled: (state) => {
      state.answering = false;
    },
    callLeft: (state) => {
      state.left = true;
    },
    speakerChosen: (state, {payload: on}) => {
      state.speaker = on;
    },
    disclaimerMoved: (state, {payload: {channel, step}}) => {
      state.disclaimers[channel] = step;
    },
    signInEnded: () => initialState,
  },
});

export const selectCall = (state) => state.call.call;

// What the member is to see: the call's state, except that a hang-up counts at
// once, and a call in progress that this run has not joined is 'dropped'.
export const selectPhase = ({call: {call, joined, left}}) => {
  if (left && isLiveCall(call)) {
    return call.state === 'in_call' ? 'ended' : 'cancelled';
  }
  return call?.state === 'in_call' && !joined ? 'dropped' : call?.state;
};

export const selectIsLive = ({call: {call, left}}) => isLiveCall(call) && !left;

export const {
  callRequested,
  callChanged,
  queueMoved,
  callJoined,
  answerSettled,
  callLeft,
  speakerChosen,
  disclaimerMoved,
  signInEnded,
} = slice.actions;
export default slice.reducer;
