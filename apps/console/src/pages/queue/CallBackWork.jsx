import {Alert, Stack} from '@mantine/core';
import {IconPhoneOutgoing} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {PhoneLink} from '../../components/PhoneLink.jsx';
import {PhoneCallForm} from '../../desk/PhoneCallForm.jsx';
import {formatDateTime} from '../../utils/format.js';
import {useLeaveWork} from './useLeaveWork.js';
import {Work} from './Work.jsx';

export const CallBackWork = ({item}) => {
  const {t} = useTranslation();
  const leaveWork = useLeaveWork(item);
  const {member, memberId, createdAt} = item.work;
  return (
    <Work item={item}>
      <Stack p="lg">
        <Alert role="note" icon={<IconPhoneOutgoing aria-hidden />}>
          {t('queue.callBackHelp', {when: formatDateTime(createdAt)})}{' '}
          {member.phone ? (
            <PhoneLink phone={member.phone} display="block" size="xl" />
          ) : (
            t('queue.noPhone')
          )}
        </Alert>
        <PhoneCallForm
          memberId={memberId}

          onSigned={leaveWork}
        />
      </Stack>
    </Work>
  );
};
