import {fromAreas, wipeAreas} from '../../../areas';
import {Notice} from '../../../components/Common';
import i18n from '../../../locales';
import {store} from '../../../store';
import {endSignIn} from '../../../store/account/actions';
import {selectIsLive} from '../../../store/call';
import {hangUp} from '../../../store/call/actions';
import {ask} from '../../../utils/feedback';
import {toastProblem} from '../../../utils/problems';

export const askToSignOut = async () => {
  const {t} = i18n;
  const state = store.getState();
  const unsent = fromAreas('countUnsent').reduce(
    (sum, count) => sum + count(state),
    0,
  );
  const alarms = fromAreas('alarms').find(({exist}) => exist(state));
  const choice = await ask({
    title: t('signOut.title'),
    message: t('signOut.message'),
    content: (
      <>
        {selectIsLive(state) && (
          <Notice tone="warning">{t('signOut.liveCall')}</Notice>
        )}
        {unsent > 0 && (
          <Notice tone="warning">{t('signOut.unsent', {count: unsent})}</Notice>
        )}
      </>
    ),
    choices: alarms
      ? [
          {label: t('signOut.keepAlarms'), value: 'keep'},
          {
            label: t('signOut.eraseAlarms'),
            value: 'erase',
            variant: 'dangerText',
          },
        ]
      : [{label: t('signOut.action'), value: 'keep'}],
  });
  if (choice) {
    await Promise.all([
      endSignIn(wipeAreas, selectIsLive(store.getState()) && hangUp()),
      choice === 'erase' && alarms.erase(),
    ]).catch(toastProblem);
  }
};
