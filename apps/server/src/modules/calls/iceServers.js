import {createHmac, randomUUID} from 'node:crypto';
import {HOUR, SECOND} from '@telehealth/rules/dates';

// Longer than any session, since an ICE restart needs them again.
const CREDENTIAL_LIFE_MS = 6 * HOUR;

// coturn's `use-auth-secret` scheme. The name tells the relay nothing of the member.
export const turnCredential = (secret, username) =>
  createHmac('sha1', secret).update(username).digest('base64');

export const iceServers = ({
  settings: {stunUrls, turnUrls, turnSecret},
  clock,
}) => {
  const username = `${Math.floor((+clock.now() + CREDENTIAL_LIFE_MS) / SECOND)}:${randomUUID()}`;
  return [
    ...(stunUrls.length ? [{urls: stunUrls}] : []),
    ...(turnUrls.length
      ? [
          {
            urls: turnUrls,
            username,
            credential: turnCredential(turnSecret, username),
          },
        ]
      : []),
  ];
};
