import {TextInput} from '@mantine/core';
import {useDebouncedCallback} from '@mantine/hooks';
import {formatCalendarDate, maskTypedDate} from '@telehealth/rules/dates';
import {importOptions} from '@telehealth/rules/schemas/imports';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeProblem} from '../../utils/format.js';

const parse = ({listDate, discountPct}) =>
  importOptions.pick({listDate: true, discountPct: true}).safeParse({
    listDate: listDate || undefined,
    discountPct: discountPct ? Number(discountPct) : undefined,
  });

// Previews again once typing pauses. `onSettled` says whether the preview on
// screen is of what is typed.
export const PriceListFields = ({
  job: {layout, options},
  onChange,
  onSettled,
}) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState({listDate: '', discountPct: ''});
  const {data, error} = parse(typed);
  const isSettled =
    Boolean(data) &&
    Object.keys(typed).every((name) => data[name] === options[name]);
  useEffect(() => onSettled(isSettled), [isSettled, onSettled]);

  const preview = useDebouncedCallback(() => {
    if (data && !isSettled) {
      onChange({listDate: data.listDate, discountPct: data.discountPct});
    }
  }, 500);

  const bind = (name, mask) => {
    const issue = error?.issues.find(({path}) => path[0] === name);
    return {
      label: t(`imports.${name}`),
      inputMode: 'numeric',
      inputWrapperOrder: ['label', 'input', 'description', 'error'],
      value: typed[name],
      error: issue && describeProblem({code: issue.message}),
      onChange: (event) => {
        setTyped({...typed, [name]: mask(event.target.value)});
        preview();
      },
    };
  };
  const dateInFile = !options.listDate && layout.listDate;

  return (
    <>
      <TextInput
        {...bind('listDate', maskTypedDate)}
        placeholder={
          dateInFile ? formatCalendarDate(dateInFile) : t('common.datePattern')
        }
        description={t(
          dateInFile ? 'imports.listDateInFile' : 'imports.listDateHint',
        )}
      />
      <TextInput
        {...bind('discountPct', (text) => text.trim())}
        placeholder="0"
        rightSection="%"
        description={t('imports.discountHint')}
      />
    </>
  );
};
