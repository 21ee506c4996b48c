import {Badge, Group, Stack} from '@mantine/core';
import {formatCardNumber} from '@telehealth/rules/card';
import {formatCpf} from '@telehealth/rules/cpf';
import {formatCalendarDate} from '@telehealth/rules/dates';
import {useTranslation} from 'react-i18next';
import {Facts} from '../../components/Facts.jsx';
import {StatusBadge} from '../../components/StatusBadge.jsx';

const loginState = ({hasLogin, identityConfirmed}) => {
  if (!hasLogin) {
    return ['noLogin', 'gray'];
  }
  return identityConfirmed ? ['confirmed', 'green'] : ['unconfirmed', 'yellow'];
};

export const Identity = ({member}) => {
  const {t} = useTranslation();
  const [login, color] = loginState(member);
  return (
    <Stack gap="sm">
      <Group gap="xs">
        <StatusBadge status={member.status} />
        <Badge color={color}>{t(`record.login.${login}`)}</Badge>
      </Group>
      <Facts
        facts={[
          [t('fields.cpf'), formatCpf(member.cpf)],
          [t('record.birthDate'), formatCalendarDate(member.birthDate)],
          [t('fields.phone'), member.phone],
          [t('record.card'), formatCardNumber(member.cardNumber)],
          [t('fields.planName'), member.planName],
        ]}
      />
    </Stack>
  );
};
