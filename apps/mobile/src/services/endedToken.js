import {ignoreFailure} from '@telehealth/client/observable';
import {revokeToken} from './account';
import {readSecret, removeSecret, writeSecret} from './device/keychain';

// The token of a sign-out that the server has yet to hear of. It is only ever
// sent to be revoked. One place is enough: the next sign-in needs the server.
const SECRET = 'ended-token';

const revoke = (token) =>
  revokeToken(token).then(
    () => removeSecret(SECRET),
    ({code}) => code === 'not_signed_in' && removeSecret(SECRET),
  );

export const endToken = async (token) => {
  await writeSecret(SECRET, token).catch(ignoreFailure);
  await revoke(token).catch(ignoreFailure);
};

export const revokeEndedToken = () =>
  readSecret(SECRET)
    .then((token) => token && revoke(token))
    .catch(ignoreFailure);
