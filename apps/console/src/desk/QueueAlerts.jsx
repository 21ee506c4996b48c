import {VisuallyHidden} from '@mantine/core';
import {useWindowEvent} from '@mantine/hooks';
import {IconVolumeOff} from '@tabler/icons-react';
import {SECOND} from '@telehealth/rules/dates';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Strip} from '../components/Strip.jsx';
import {useStore} from '../hooks/useStore.js';
import {chime} from './chime.js';
import {arrivalIn, isOwnWork} from './queueItems.js';

const REMIND_EVERY_MS = 30 * SECOND;

// Sounds and announces arrivals, and reminds while anyone waits. It names no
// member, as it goes on behind the lock.
export const QueueAlerts = ({items, soundOn, onDuty, inCall}) => {
  const {t} = useTranslation();
  const {held} = useStore(chime);
  const known = useRef(items);
  const [arrival, setArrival] = useState({count: 0});
  const mine = useMemo(
    () => (onDuty ? items : items.filter(isOwnWork)),
    [items, onDuty],
  );
  const reminder =
    soundOn && !inCall && mine.find(({waiting}) => waiting)?.section;

  useEffect(() => chime.wake(), []);
  useWindowEvent('click', chime.wake);
  useWindowEvent('keydown', chime.wake);

  useEffect(() => {
    const section = arrivalIn(known.current, mine);
    known.current = items;
    if (section) {
      setArrival(({count}) => ({section, count: count + 1}));
      if (soundOn) {
        chime.play(section);
      }
    }
  }, [items, mine, soundOn]);

  useEffect(() => {
    const timer =
      reminder && setInterval(chime.play, REMIND_EVERY_MS, reminder);
    return () => clearInterval(timer);
  }, [reminder]);

  return (
    <>
      <VisuallyHidden role="status">
        <span key={arrival.count}>
          {arrival.section && t(`queue.arrivals.${arrival.section}`)}
        </span>
      </VisuallyHidden>
      {soundOn && held && (
        // Over the page, so that the click which dismisses it moves nothing.
        <Strip
          pos="fixed"
          bottom={0}
          left={0}
          right={0}
          style={{zIndex: 10, pointerEvents: 'none'}}>
          <IconVolumeOff size={18} aria-hidden />
          {t('queue.soundHeld')}
        </Strip>
      )}
    </>
  );
};
