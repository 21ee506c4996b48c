import {ACCESS_RULES, isMember, kindAnsweredBy} from '@telehealth/rules/access';

// Whom an announcement is for. Each is a list of channels; spread to combine.
export const to = {
  person: (id) => (id ? [`person:${id}`] : []),
  role: (role) => [`role:${role}`],
  desk: (kind) => [`desk:${kind}`],
  // The member's logins that `memberMaySee` allows.
  memberOf: ({memberId, loginId}) => [
    `login:${loginId}`,
    `confirmed:${memberId}`,
  ],
};

const channelsOf = (actor) => {
  const kind = kindAnsweredBy(actor.role);
  return [
    `person:${actor.id}`,
    `login:${actor.loginId}`,
    isMember(actor)
      ? actor.identityConfirmed && `confirmed:${actor.id}`
      : `role:${actor.role}`,
    kind && `desk:${kind}`,
  ].filter(Boolean);
};

const frameOf = (event, data) => JSON.stringify({event, data});

const announcingOn = (bus) => {
  const announce = (channels, event, data, except) =>
    bus.publish('announcement', {
      channels,
      frame: frameOf(event, data),
      except,
    });
  return {
    announce,
    markStale: (channels, what) => announce(channels, 'stale', {what}),
  };
};

// Knows which sockets listen to what, and which requests a socket may make.
export const createHub = (bus) => {
  const listeners = new Map();
  const handlers = new Map();
  const connectListeners = [];

  const deliver = ({channels, frame, except}) => {
    const reached = new Set(
      channels.flatMap((channel) => listeners.get(channel) ?? []),
    );
    reached.forEach((peer) => peer.id !== except && peer.send(frame));
  };
  bus.on('announcement', deliver);

  const unsubscribe = (peer) => {
    for (const channel of peer.actor ? channelsOf(peer.actor) : []) {
      const others = listeners.get(channel)?.filter((other) => other !== peer);
      if (others?.length) {
        listeners.set(channel, others);
      } else {
        listeners.delete(channel);
      }
    }
  };

  const hub = {
    handlers,
    unsubscribe,
    // The same hub, announcing on another bus.
    through: (other) => ({...hub, ...announcingOn(other)}),
    ...announcingOn(bus),
    announceHere: (channels, event, data) =>
      deliver({channels, frame: frameOf(event, data)}),
    peersOn: (channels) =>
      channels.flatMap((channel) => listeners.get(channel) ?? []),
    subscribe: (peer, actor) => {
      unsubscribe(peer);
      peer.actor = actor;
      for (const channel of channelsOf(actor)) {
        listeners.set(channel, [...(listeners.get(channel) ?? []), peer]);
      }
    },
    onConnect: (listener) => connectListeners.push(listener),
    connected: (actor) =>
      Promise.all(connectListeners.map((listener) => listener(actor))),
    // `handler(input, {actor, id})`, where `id` is the asking socket's.
    handle: (event, {access, input}, handler) => {
      if (!ACCESS_RULES[access]) {
        throw new Error(`Socket event ${event} declares no access rule`);
      }
      handlers.set(event, {access, input, handler});
    },
  };
  return hub;
};
