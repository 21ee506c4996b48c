import {MultiSelect, NativeSelect} from '@mantine/core';
import {useDebouncedValue} from '@mantine/hooks';
import {useQuery} from '@tanstack/react-query';
import {
  bulkDiscountFormSchema,
  DISCOUNT_GROUPINGS,
  MAX_QUERY_LENGTH,
} from '@telehealth/rules/schemas/medicines';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field.jsx';
import {FormDialog} from '../../components/FormDialog.jsx';
import {useApiForm} from '../../hooks/useApiForm.js';
import {useFocusReturn} from '../../hooks/useFocusReturn.js';
import {choicesOf} from '../../utils/fields.js';
import {describeProblem, formatNumber} from '../../utils/format.js';
import {discountGroupsQuery} from './catalogue.js';
import {DiscountPreview} from './DiscountPreview.jsx';

const GroupsField = () => {
  const {t} = useTranslation();
  const by = useWatch({name: 'by'});
  const [typed, setTyped] = useState('');
  const [q] = useDebouncedValue(typed, 250);
  const groups = useQuery(discountGroupsQuery(by, q));
  const counts = new Map(
    groups.data?.items.map(({name, count}) => [name, count]),
  );
  const whyEmpty = groups.isPending
    ? 'common.loading'
    : 'medicines.bulk.nothingFound';
  return (
    <Field
      name="names"
      as={MultiSelect}
      label={t(`medicines.bulk.${by}`)}
      placeholder={t('medicines.bulk.pick')}
      searchable
      hidePickedOptions
      maxLength={MAX_QUERY_LENGTH}
      searchValue={typed}
      onSearchChange={setTyped}
      data={[...counts.keys()]}
      // The server has already searched, ignoring accents.
      filter={({options}) => options}
      renderOption={({option: {value}}) =>
        `${value} (${formatNumber(counts.get(value) ?? 0)})`
      }
      nothingFoundMessage={
        groups.error ? describeProblem(groups.error) : t(whyEmpty)
      }
    />
  );
};

export const DiscountDialog = ({onClose}) => {
  const {t} = useTranslation();
  const [discount, setDiscount] = useState(null);
  // The preview is opened by a button of the form, which is gone when it closes.
  useFocusReturn();
  const form = useApiForm({
    schema: bulkDiscountFormSchema,
    defaultValues: {by: DISCOUNT_GROUPINGS[0], names: [], discountPct: ''},
    submit: setDiscount,
  });
  const chooseGrouping = (event) => {
    form.setValue('by', event.target.value);
    form.setValue('names', []);
  };

  return discount ? (
    <DiscountPreview
      discount={discount}
      onBack={() => setDiscount(null)}
      onApplied={onClose}
    />
  ) : (
    <FormDialog
      form={form}
      title={t('medicines.bulk.title')}
      submitLabel={t('medicines.bulk.preview')}
      onClose={onClose}>
      <Field
        name="by"
        as={NativeSelect}
        label={t('medicines.bulk.by')}
        data={choicesOf('fields', DISCOUNT_GROUPINGS)}
        onChange={chooseGrouping}
      />
      <GroupsField />
      <Field
        name="discountPct"
        label={t('medicines.bulk.newDiscount')}
        rightSection="%"
        inputMode="numeric"
        maw={200}
      />
    </FormDialog>
  );
};
