import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Notice,
  QueryState,
  Section,
  Text,
} from '../../../components/Common';
import MedicineCard from '../../../components/Medicine/MedicineCard';
import {cheaperMedicinesQuery} from '../../../services/medicines';

const SHOWN_AT_FIRST = 3;

const Alternatives = ({items}) => {
  const {t} = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <>
      <Notice
        icon="account-question-outline"
        title={t('medicines.cheaper.ask')}>
        {t('medicines.cheaper.askHint')}
      </Notice>
      {items.slice(0, shown).map((other) => (
        <MedicineCard key={other.id} medicine={other} />
      ))}
      {items.length > shown && (
        <Button
          variant="text"
          title={t('common.showMore')}
          onPress={() => setShown(items.length)}
        />
      )}
    </>
  );
};

const Cheaper = ({medicine}) => {
  const {t} = useTranslation();
  const query = useQuery(cheaperMedicinesQuery(medicine.id));
  return (
    <Section title={t('medicines.cheaper.title')}>
      <QueryState query={query}>
        {({items, comparable}) =>
          items.length > 0 ? (
            <Alternatives items={items} />
          ) : (
            <Text color="muted">
              {t(
                comparable
                  ? 'medicines.cheaper.none'
                  : 'medicines.cheaper.uncertain',
              )}
            </Text>
          )
        }
      </QueryState>
    </Section>
  );
};

export default Cheaper;
