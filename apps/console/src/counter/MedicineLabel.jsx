import {Badge, Text} from '@mantine/core';
import {formatMoney} from '@telehealth/rules/money';
import {describePresentation} from '@telehealth/rules/presentation';
import {useTranslation} from 'react-i18next';

export const MedicineLabel = ({
  name,
  presentation,
  laboratory,
  nearMatch,
  withdrawn,
}) => {
  const {t, i18n} = useTranslation();
  return (
    <div>
      <Text fw={700}>{name}</Text>
      <Text size="xs" c="dimmed">
        {[describePresentation(presentation, i18n.language), laboratory]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      {nearMatch && <Badge color="yellow">{t('counter.nearMatch')}</Badge>}
      {withdrawn && <Badge color="red">{t('counter.withdrawn')}</Badge>}
    </div>
  );
};

export const MemberPrice = ({
  maxPriceCents,
  discountPct,
  discountedPriceCents,
  quantity = 1,
}) => (
  <div style={{textAlign: 'right', whiteSpace: 'nowrap'}}>
    <Text fw={700}>{formatMoney(quantity * discountedPriceCents)}</Text>
    <Text
      size="xs"
      c="dimmed">{`${formatMoney(quantity * maxPriceCents)} − ${discountPct}%`}</Text>
  </div>
);
