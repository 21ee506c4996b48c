import {Menu} from '@mantine/core';
import {IconChevronDown} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {BusyButton} from '../../components/BusyButton.jsx';
import {useDesk} from '../../desk/context.js';
import {useAction} from '../../hooks/useAction.js';
import {api} from '../../services/api.js';
import {useLeaveWork} from './useLeaveWork.js';

export const HandOverMenu = ({item, disabled}) => {
  const {t} = useTranslation();
  const leaveWork = useLeaveWork(item);
  const {colleagues} = useDesk().queueQuery.data;
  const handOver = useAction(
    (staffId) => api.post(`/api/threads/${item.work.id}/hand-over`, {staffId}),
    {
      refresh: 'queue',
      done: t('chat.handedOver'),
      onSuccess: leaveWork,
    },
  );
  return (
    <Menu>
      <Menu.Target>
        <BusyButton
          variant="default"
          disabled={disabled}
          loading={handOver.isPending}
          rightSection={<IconChevronDown size={16} aria-hidden />}>
          {t('chat.handOver')}
        </BusyButton>
      </Menu.Target>
      <Menu.Dropdown>
        {colleagues.map(({id, name, role}) => (
          <Menu.Item key={id} onClick={() => handOver.mutate(id)}>
            {name} · {t(`common.roles.${role}`)}
          </Menu.Item>
        ))}
        <Menu.Item onClick={() => handOver.mutate(null)}>
          {t('chat.toQueue')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
};
