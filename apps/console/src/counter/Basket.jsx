import {
  Button,
  Group,
  Kbd,
  NativeSelect,
  Paper,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import {IconTrash} from '@tabler/icons-react';
import {formatMoney} from '@telehealth/rules/money';
import {MOST_PACKS, saleTotals} from '@telehealth/rules/sales';
import {useTranslation} from 'react-i18next';
import {BusyButton} from '../components/BusyButton.jsx';
import {IconButton} from '../components/IconButton.jsx';
import {ProblemAlert} from '../components/ProblemAlert.jsx';
import {MedicineLabel, MemberPrice} from './MedicineLabel.jsx';

const QUANTITIES = Array.from({length: MOST_PACKS}, (_, index) =>
  String(index + 1),
);

const Line = ({line, sale, onRemove}) => {
  const {t} = useTranslation();
  return (
    <Group gap="sm" justify="flex-end">
      <div style={{flex: '1 1 180px'}}>
        <MedicineLabel {...line} />
      </div>
      <Group gap="sm" wrap="nowrap">
        {' '}
        <NativeSelect
          w={72}
          flex="none"
          aria-label={t('counter.quantity', {name: line.name})}
          data={QUANTITIES}
          value={line.quantity}
          disabled={sale.locked}
          onChange={({target}) =>
            sale.setQuantity(line.id, Number(target.value))
          }
        />
        <MemberPrice {...line} />
        <IconButton
          icon={IconTrash}
          label={t('counter.remove', {name: line.name})}
          disabled={sale.locked}
          onClick={() => onRemove(line.id)}
        />
      </Group>{' '}
    </Group>
  );
};

export const Basket = ({
  sale,
  cardIsValid,
  scanning,
  ready,
  onRemove,
  onRecord,
  onClear,
}) => {
  const {t} = useTranslation();
  const {lines, recording, unconfirmed} = sale;
  const {totalCents, savedCents} = saleTotals(lines);
  return (
    <Paper
      component="section"
      aria-label={t('counter.sale')}
      p="lg"
      bg="var(--surface)">
      <Stack>
        <Title order={2}>{t('counter.sale')}</Title>
        {lines.length === 0 && <Text c="dimmed">{t('counter.emptySale')}</Text>}
        {lines.map((line) => (
          <Line key={line.id} line={line} sale={sale} onRemove={onRemove} />
        ))}
        {scanning && (
          <Text role="status" c="dimmed">
            {t('counter.lookingUp')}
          </Text>
        )}
        <Group justify="space-between" aria-live="polite">
          <Text fw={700} c="green">
            {t('counter.saves', {amount: formatMoney(savedCents)})}
          </Text>
          <Text fw={800} fz={24} c="var(--heading)">
            {t('counter.toPay', {amount: formatMoney(totalCents)})}
          </Text>
        </Group>
        {lines.length > 0 && !cardIsValid && (
          <Text fw={700}>{t('counter.needsCard')}</Text>
        )}
        <ProblemAlert problem={recording.error}>
          {unconfirmed && <Text size="sm">{t('counter.unconfirmed')}</Text>}
        </ProblemAlert>
        <Group justify="flex-end" gap="sm">
          <Button
            size="lg"
            variant="default"
            disabled={recording.isPending}
            onClick={onClear}>
            {t('counter.clear')}
          </Button>
          <BusyButton
            size="lg"
            aria-keyshortcuts="F9"
            rightSection={<Kbd aria-hidden>F9</Kbd>}
            disabled={!ready}
            loading={recording.isPending}
            onClick={onRecord}>
            {t('counter.record')}
          </BusyButton>
        </Group>
      </Stack>
    </Paper>
  );
};
