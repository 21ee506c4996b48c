import {
  Accordion,
  Fieldset,
  NativeSelect,
  SimpleGrid,
  Stack,
  Text,
} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {PriceListFields} from './PriceListFields.jsx';

const PRICE = 'maxPriceCents';

const ColumnSelect = ({
  layout,
  chosen,
  column: {field, required, likely},
  onChoose,
  ...props
}) => {
  const {t} = useTranslation();
  const {headings, examples, columns} = layout;
  const value = (field in chosen ? chosen[field] : columns[field]) ?? '';
  const example = examples[headings.indexOf(value)];
  const others = headings.filter((heading) => !likely.includes(heading));
  return (
    <NativeSelect
      label={t(`fields.${field}`)}
      withAsterisk={required}
      value={value}
      onChange={(event) => onChoose({[field]: event.target.value || null})}
      data={[
        {
          value: '',
          label: t(required ? 'common.choose' : 'imports.notUsed'),
        },
        {group: t('imports.likely'), items: likely},
        {group: t('imports.others'), items: others},
      ].filter(({items}) => items?.length !== 0)}
      description={example && t('imports.example', {example})}
      descriptionProps={{lineClamp: 1}}
      inputWrapperOrder={['label', 'input', 'description']}
      {...props}
    />
  );
};

// The sheet, the price list's particulars and each field's column.
export const ImportSettings = ({job, disabled, onChange, onSettled}) => {
  const {t} = useTranslation();
  const {kind, layout, options} = job;
  const select = (column, props) => (
    <ColumnSelect
      key={column.field}
      layout={layout}
      chosen={options.columns}
      column={column}
      onChoose={(choice) =>
        onChange({columns: {...options.columns, ...choice}})
      }
      {...props}
    />
  );
  const mapped = layout.fields.filter(({field}) => field !== PRICE);
  const used = Object.values(layout.columns);
  const unused = layout.headings.filter((heading) => !used.includes(heading));
  const needsMapping =
    mapped.some(
      ({field, required, likely}) =>
        !layout.columns[field] && (required || likely.length > 1),
    ) ||
    // Any column of a members' file that goes unread could be its status.
    (kind === 'members' && unused.length > 0);

  return (
    <Fieldset variant="unstyled" disabled={disabled}>
      <Stack>
        {layout.sheets.length > 1 && (
          <NativeSelect
            label={t('imports.sheet')}
            maw={280}
            value={options.sheet ?? layout.sheet ?? ''}
            data={[
              {value: '', label: t('common.choose'), disabled: true},
              ...layout.sheets,
            ]}
            onChange={(event) =>
              onChange({sheet: event.target.value, columns: {}})
            }
          />
        )}
        {kind === 'medicines' && (
          <SimpleGrid cols={{base: 1, sm: 3}}>
            {select(
              layout.fields.find(({field}) => field === PRICE),
              {label: t('imports.priceColumn')},
            )}
            <PriceListFields
              job={job}
              onChange={onChange}
              onSettled={onSettled}
            />
          </SimpleGrid>
        )}
        <Accordion
          variant="contained"
          defaultValue={needsMapping ? 'columns' : null}>
          <Accordion.Item value="columns">
            <Accordion.Control>
              {t('imports.columns', {
                used: used.length,
                total: layout.headings.length,
                row: layout.headerRow,
              })}
            </Accordion.Control>
            <Accordion.Panel>
              <SimpleGrid cols={{base: 1, sm: 3}}>
                {mapped.map((column) => select(column))}
              </SimpleGrid>
              {unused.length > 0 && (
                <Text size="xs" c="dimmed" mt="md" lineClamp={3}>
                  {t('imports.unused', {headings: unused.join('; ')})}
                </Text>
              )}
            </Accordion.Panel>
          </Accordion.Item>
        </Accordion>
      </Stack>
    </Fieldset>
  );
};
