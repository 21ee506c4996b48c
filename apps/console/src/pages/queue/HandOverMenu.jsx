import {Button, Menu} from '@mantine/core';
import {IconChevronDown} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import {useDesk} from '../../desk/context.js';
import {useAction} from '../../hooks/useAction.js';
import {api} from '../../services/api.js';

export const HandOverMenu = ({thread, disabled}) => {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const {colleagues} = useDesk().queueQuery.data;
  const handOver = useAction(
    (staffId) => api.post(`/api/threads/${thread.id}/hand-over`, {staffId}),
    {
      refresh: 'queue',
      done: t('chat.handedOver'),
      onSuccess: () => navigate('/queue'),
    },
  );
  return (
    <Menu>
      <Menu.Target>
        <Button
          variant="default"
          disabled={disabled}
          loading={handOver.isPending}
          rightSection={<IconChevronDown size={16} aria-hidden />}>
          {t('chat.handOver')}
        </Button>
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
