import {Group, Kbd, Paper, Stack, Text, TextInput} from '@mantine/core';
import {IconCircleCheck, IconCircleX} from '@tabler/icons-react';
import {formatCardNumber} from '@telehealth/rules/card';
import {formatCalendarDate} from '@telehealth/rules/dates';
import {useTranslation} from 'react-i18next';
import {BusyButton} from '../components/BusyButton.jsx';
import {describeProblem} from '../utils/format.js';

const LABEL_HEIGHT = 30;

const Verdict = ({standing, name, cardNumber, cardValidUntil}) => {
  const {t} = useTranslation();
  const [color, Icon] =
    standing === 'valid' ? ['green', IconCircleCheck] : ['red', IconCircleX];
  return (
    <Paper p="md" bg={`var(--mantine-color-${color}-light)`}>
      <Group wrap="nowrap" c={`var(--mantine-color-${color}-light-color)`}>
        <Icon size={48} aria-hidden />
        <div>
          <Text fw={800} size="xl">
            {t(`counter.standings.${standing}`)}
          </Text>
          <Text fw={700} size="lg" c="var(--mantine-color-text)">
            {name}
          </Text>
          <Text size="sm" c="var(--mantine-color-text)">
            {formatCardNumber(cardNumber)}
            {standing !== 'inactive' &&
              ` · ${t(`counter.validity.${standing}`, {date: formatCalendarDate(cardValidUntil)})}`}
          </Text>
        </div>
      </Group>
    </Paper>
  );
};

// A scanner types the number and presses Enter.
export const CardCheck = ({field, check, disabled}) => {
  const {t} = useTranslation();
  const submit = (event) => {
    event.preventDefault();
    // Selected, so that the next scan replaces it.
    field.current.select();
    check.mutate(field.current.value);
  };
  const problem = check.error?.fields
    ? {code: check.error.fields.cardNumber}
    : check.error;
  return (
    <Stack component="form" gap="sm" onSubmit={submit}>
      <Group gap="sm" wrap="nowrap" align="flex-start">
        <TextInput
          flex={1}
          labelProps={{display: 'block', h: LABEL_HEIGHT}}
          ref={field}
          autoFocus
          size="lg"
          autoComplete="off"
          maxLength={64}
          disabled={disabled}
          label={t('counter.cardNumber')}
          placeholder={t('counter.scanOrType')}
          aria-keyshortcuts="F2"
          rightSection={<Kbd aria-hidden>F2</Kbd>}
          error={problem && describeProblem(problem)}
          errorProps={{role: 'alert'}}
          onChange={() => check.reset()}
        />
        <BusyButton
          type="submit"
          size="lg"
          variant="outline"
          mt={LABEL_HEIGHT}
          disabled={disabled}
          loading={check.isPending}>
          {t('counter.check')}
        </BusyButton>
      </Group>
      <div role="status">{check.data && <Verdict {...check.data} />}</div>
    </Stack>
  );
};
