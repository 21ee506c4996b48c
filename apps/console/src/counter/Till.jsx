import {Alert, SimpleGrid, Stack} from '@mantine/core';
import {useHotkeys} from '@mantine/hooks';
import {IconCircleCheck} from '@tabler/icons-react';
import {useIsMutating, useMutation} from '@tanstack/react-query';
import {formatMoney} from '@telehealth/rules/money';
import {saleCode} from '@telehealth/rules/sales';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from './api.js';
import {Basket} from './Basket.jsx';
import {CardCheck} from './CardCheck.jsx';
import {MedicinePicker, SCAN_KEY} from './MedicinePicker.jsx';
import {useSale} from './useSale.js';

const Receipt = ({sale}) => {
  const {t} = useTranslation();
  return (
    <Alert
      color="green"
      icon={<IconCircleCheck aria-hidden />}
      title={t('counter.recorded', {code: saleCode(sale.id)})}>
      {t('counter.recordedText', {
        total: formatMoney(sale.totalCents),
        saved: formatMoney(sale.savedCents),
      })}
    </Alert>
  );
};

const Customer = ({lastSale, reversedId, onDone}) => {
  const cardField = useRef();
  const medicineField = useRef();
  const sale = useSale(onDone);
  const check = useMutation({
    mutationFn: (cardNumber) =>
      api.post('/api/counter/card-checks', {cardNumber}),
  });
  const cardIsValid = check.data?.standing === 'valid';
  // A box that was scanned a moment ago belongs in this sale.
  const scanning = useIsMutating({mutationKey: SCAN_KEY}) > 0;
  const ready = cardIsValid && !scanning && sale.lines.length > 0;
  const record = () =>
    ready &&
    !sale.recording.isPending &&
    sale.recording.mutate(check.data.cardNumber);

  // A scanner types wherever the cursor is, and it is lost with a control that
  // is disabled or removed.
  useEffect(() => {
    if (cardIsValid) {
      medicineField.current.focus();
    }
  }, [cardIsValid]);
  const refusal = !sale.locked && sale.recording.error;
  useEffect(() => {
    if (refusal) {
      medicineField.current.focus();
    }
  }, [refusal]);
  useEffect(() => {
    cardField.current.select();
  }, [reversedId]);
  const remove = (medicineId) => {
    sale.remove(medicineId);
    medicineField.current.focus();
  };

  useHotkeys(
    [
      ['F2', () => cardField.current.select()],
      ['F4', () => medicineField.current.select()],
      ['F9', record],
    ],
    [],
  );

  return (
    <SimpleGrid cols={{base: 1, md: 2}} spacing="lg">
      <Stack>
        <CardCheck field={cardField} check={check} disabled={sale.locked} />
        <MedicinePicker
          field={medicineField}
          disabled={sale.locked}
          onPick={sale.add}
        />
      </Stack>
      <Stack>
        {lastSale &&
          lastSale.id !== reversedId &&
          check.isIdle &&
          sale.lines.length === 0 && <Receipt sale={lastSale} />}
        <Basket
          sale={sale}
          cardIsValid={cardIsValid}
          scanning={scanning}
          ready={ready}
          onRemove={remove}
          onRecord={record}
          onClear={() => onDone(null)}
        />
      </Stack>
    </SimpleGrid>
  );
};

// Each customer starts from nothing, with the cursor in the card field.
export const Till = ({reversedId}) => {
  const [turn, setTurn] = useState({number: 0, lastSale: null});
  return (
    <Customer
      key={turn.number}
      lastSale={turn.lastSale}
      reversedId={reversedId}
      onDone={(lastSale) => setTurn({number: turn.number + 1, lastSale})}
    />
  );
};
