import {useTranslation} from 'react-i18next';
import {useNavigate, useParams} from 'react-router';
import {Page} from '../../components/Page.jsx';
import {TabSet} from '../../components/TabSet.jsx';
import {MedicinesTab} from '../medicines/MedicinesTab.jsx';
import {PharmaciesTab} from '../pharmacies/PharmaciesTab.jsx';

const TABS = {medicines: MedicinesTab, pharmacies: PharmaciesTab};

const CataloguePage = () => {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const tab = useParams()['*'] === 'pharmacies' ? 'pharmacies' : 'medicines';
  return (
    <Page title={t('shell.pages.catalogue')}>
      <TabSet
        value={tab}
        onChange={(name) => navigate(`/catalogue/${name}`)}
        tabs={Object.entries(TABS).map(([name, Tab]) => ({
          name,
          label: t(`shell.tabs.${name}`),
          content: <Tab />,
        }))}
      />
    </Page>
  );
};

export default CataloguePage;
