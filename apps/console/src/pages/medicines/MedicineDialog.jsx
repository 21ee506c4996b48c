import {Alert, SimpleGrid} from '@mantine/core';
import {
  discountedPriceCents,
  formatAmount,
  formatMoney,
} from '@telehealth/rules/money';
import {describePresentation} from '@telehealth/rules/presentation';
import {medicineFormSchema} from '@telehealth/rules/schemas/medicines';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field.jsx';
import {FormDialog} from '../../components/FormDialog.jsx';
import {useApiForm} from '../../hooks/useApiForm.js';
import {editsTo} from '../../utils/fields.js';
import {notifyDone} from '../../utils/notify.js';
import {addMedicine, editMedicine, refreshCatalogue} from './catalogue.js';

const REQUIRED = Object.keys(medicineFormSchema.shape).filter(
  (name) => !medicineFormSchema.shape[name].safeParse('').success,
);

const offerSchema = medicineFormSchema.pick({
  presentation: true,
  maxPriceCents: true,
  discountPct: true,
});

const asTyped = (medicine) => ({
  name: medicine?.name ?? '',
  activeIngredient: medicine?.activeIngredient ?? '',
  presentation: medicine?.presentation ?? '',
  laboratory: medicine?.laboratory ?? '',
  ggrem: medicine?.ggrem ?? '',
  barcodes: medicine?.barcodes.join(' ') ?? '',
  maxPriceCents: medicine ? formatAmount(medicine.maxPriceCents) : '',
  discountPct: String(medicine?.discountPct ?? ''),
  active: medicine?.active ?? true,
});

const WhatMembersSee = () => {
  const {t, i18n} = useTranslation();
  const {data: offer} = offerSchema.safeParse(useWatch());
  return (
    offer && (
      <Alert role="note" title={t('medicines.membersSee')} p="sm">
        {describePresentation(offer.presentation, i18n.language)} ·{' '}
        <b>{formatMoney(discountedPriceCents(offer))}</b>
      </Alert>
    )
  );
};

// Without `medicine`, it adds one.
export const MedicineDialog = ({medicine, onClose}) => {
  const {t} = useTranslation();
  const form = useApiForm({
    schema: medicineFormSchema,
    defaultValues: asTyped(medicine),
    submit: (values) =>
      medicine
        ? editMedicine(medicine.id, editsTo(medicine, values))
        : addMedicine(values),
    fieldFor: {ggrem_taken: 'ggrem', medicine_exists: 'name'},
    onSuccess: async () => {
      await refreshCatalogue();
      notifyDone(t('common.saved'));
      onClose();
    },
  });
  const field = (name, props) => (
    <Field
      name={name}
      label={t(`fields.${name}`)}
      description={t(`medicines.hints.${name}`, '') || undefined}
      withAsterisk={REQUIRED.includes(name)}
      autoComplete="off"
      {...props}
    />
  );
  return (
    <FormDialog
      form={form}
      title={t(medicine ? 'medicines.edit' : 'medicines.add')}
      onClose={onClose}>
      <SimpleGrid cols={{base: 1, xs: 2}}>
        {field('name', {'data-autofocus': true})}
        {field('laboratory')}
      </SimpleGrid>
      {field('activeIngredient')}
      {field('presentation')}
      <SimpleGrid cols={{base: 1, xs: 2}}>
        {field('maxPriceCents', {leftSection: 'R$', inputMode: 'decimal'})}
        {field('discountPct', {rightSection: '%', inputMode: 'numeric'})}
        {field('ggrem', {inputMode: 'numeric'})}
        {field('barcodes')}
      </SimpleGrid>
      <WhatMembersSee />
    </FormDialog>
  );
};
