import {Switch, UnstyledButton} from '@mantine/core';
import {IconVolume, IconVolumeOff} from '@tabler/icons-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../components/ConfirmDialog.jsx';
import {useAction} from '../hooks/useAction.js';
import {useMe} from '../hooks/useMe.js';
import {chime} from './chime.js';
import {setDuty} from './duty.js';

export const DutyTools = ({hasChats, soundOn, onSound}) => {
  const {t} = useTranslation();
  const {onDuty} = useMe();
  const [asking, setAsking] = useState(false);
  const duty = useAction(setDuty);
  const shown = duty.isPending ? duty.variables : onDuty;
  const SoundIcon = soundOn ? IconVolume : IconVolumeOff;
  const toggleSound = () => {
    onSound(!soundOn);
    if (!soundOn) {
      chime.play('waitingChats');
    }
  };
  return (
    <>
      <Switch
        className="duty-switch"
        size="md"
        label={t('queue.onDuty')}
        checked={shown}
        onChange={() =>
          shown && hasChats ? setAsking(true) : duty.mutate(!shown)
        }
      />
      <UnstyledButton
        className="top-bar-item"
        aria-label={t('queue.sound')}
        title={t('queue.sound')}
        aria-pressed={soundOn}
        onClick={toggleSound}>
        <SoundIcon aria-hidden />
      </UnstyledButton>
      {asking && (
        <ConfirmDialog
          title={t('queue.offDutyTitle')}
          confirmLabel={t('queue.goOffDuty')}
          onConfirm={() => setDuty(false)}
          onClose={() => setAsking(false)}>
          {t('queue.offDutyText')}
        </ConfirmDialog>
      )}
    </>
  );
};
