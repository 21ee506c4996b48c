import {readSlice} from '.';
import {readOfflineQueries} from '../services/offlineQueries';
import {dropToken, loadToken} from '../services/token';
import {accountVault} from '../services/vault';
import {SLICES} from './slices';

// The member's last resort when a key is gone for good. A vault that can still
// be read is left alone.
export const eraseUnreadableVaults = async () => {
  await readOfflineQueries().catch(accountVault.clear);
  await loadToken().catch(dropToken);
  for (const [name, {storage}] of Object.entries(SLICES)) {
    await readSlice(name).catch(() => storage.clear());
  }
};
