import {
  Combobox,
  Group,
  Kbd,
  Stack,
  Text,
  TextInput,
  useCombobox,
} from '@mantine/core';
import {useDebouncedValue} from '@mantine/hooks';
import {useMutation, useQuery} from '@tanstack/react-query';
import {MIN_QUERY_LENGTH} from '@telehealth/rules/schemas/medicines';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ProblemAlert} from '../components/ProblemAlert.jsx';
import {QueryState} from '../components/QueryState.jsx';
import {searchMedicines} from './api.js';
import {MedicineLabel, MemberPrice} from './MedicineLabel.jsx';

export const SCAN_KEY = ['scan'];
const BARCODE = /^\d{8,14}$/;

const Matches = ({items}) => {
  const {t} = useTranslation();
  return items.length ? (
    <Combobox.Options aria-label={t('counter.matches')}>
      {items.map((medicine) => (
        <Combobox.Option
          key={medicine.id}
          value={medicine.id}
          className="counter-match">
          <Group justify="space-between" wrap="nowrap">
            <MedicineLabel {...medicine} />
            <MemberPrice {...medicine} />
          </Group>
        </Combobox.Option>
      ))}
    </Combobox.Options>
  ) : (
    <Text role="status" c="dimmed">
      {t('counter.noMatch')}
    </Text>
  );
};

// A barcode with one owner goes straight into the sale. Anything else is for
// the clerk to choose, because look-alike names are different drugs.
export const MedicinePicker = ({field, disabled, onPick}) => {
  const {t} = useTranslation();

  const [text, setText] = useState('');
  // The last scan that added nothing. It stays until the clerk deals with it.
  const [doubt, setDoubt] = useState(null);
  const [paused] = useDebouncedValue(text, 200);
  const searching = text.trim().length >= MIN_QUERY_LENGTH;
  // Keyed by what is typed now, so that an earlier name's matches can't be chosen.
  const query = useQuery({
    queryKey: ['medicines', text.trim()],
    queryFn: () => searchMedicines(text.trim()),
    enabled: searching && paused === text,
    gcTime: 0,
  });
  const matches = (searching ? query.data : doubt)?.items;
  const combobox = useCombobox({opened: matches?.length > 0});

  const scan = useMutation({
    mutationKey: SCAN_KEY,
    mutationFn: searchMedicines,
    onSuccess: ({items}, barcode) =>
      items.length === 1 && !items[0].nearMatch
        ? onPick(items[0])
        : setDoubt({barcode, items}),
    onError: (problem, barcode) => setDoubt({barcode, problem}),
  });

  const choose = (id) => {
    onPick(matches.find((item) => item.id === id));
    setText('');
    setDoubt(null);
    combobox.resetSelectedOption();
    field.current.focus();
  };

  return (
    <Combobox store={combobox} disabled={disabled} onOptionSubmit={choose}>
      <Stack gap="sm">
        <Combobox.EventsTarget withExpandedAttribute>
          <TextInput
            ref={field}
            size="lg"
            maxLength={100}
            disabled={disabled}
            label={t('counter.medicine')}
            description={t('counter.medicineHint')}
            aria-keyshortcuts="F4"
            rightSection={<Kbd aria-hidden>F4</Kbd>}
            value={text}
            onChange={({target}) => {
              setText(target.value);
              combobox.resetSelectedOption();
            }}
            onKeyDown={({key}) => {
              if (
                key === 'Enter' &&
                BARCODE.test(text.trim()) &&
                combobox.getSelectedOptionIndex() < 0
              ) {
                scan.mutate(text.trim());
                setText('');
              }
            }}
          />
        </Combobox.EventsTarget>
        {!disabled && searching && (
          <QueryState query={query}>
            {({items}) => <Matches items={items} />}
          </QueryState>
        )}
        {!disabled && !searching && doubt && (
          <>
            <Text role="alert" fw={700} c="red">
              {t(
                doubt.items?.length
                  ? 'counter.whichProduct'
                  : 'counter.notAdded',
                {barcode: doubt.barcode},
              )}
            </Text>
            {doubt.items ? (
              <Matches items={doubt.items} />
            ) : (
              <ProblemAlert problem={doubt.problem} />
            )}
          </>
        )}
      </Stack>
    </Combobox>
  );
};
