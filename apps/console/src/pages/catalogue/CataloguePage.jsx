import {Tabs} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {useNavigate, useParams} from 'react-router';
import {Page} from '../../components/Page.jsx';
import {MedicinesTab} from '../medicines/MedicinesTab.jsx';
import {PharmaciesTab} from '../pharmacies/PharmaciesTab.jsx';

const TABS = {medicines: MedicinesTab, pharmacies: PharmaciesTab};

const CataloguePage = () => {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const tab = useParams()['*'] === 'pharmacies' ? 'pharmacies' : 'medicines';
  return (
    <Page title={t('shell.pages.catalogue')}>
      <Tabs
        value={tab}
        onChange={(name) => navigate(`/catalogue/${name}`)}
        keepMounted={false}>
        <Tabs.List mb="md">
          {Object.keys(TABS).map((name) => (
            <Tabs.Tab key={name} value={name}>
              {t(`shell.tabs.${name}`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        {Object.entries(TABS).map(([name, Tab]) => (
          <Tabs.Panel key={name} value={name}>
            <Tab />
          </Tabs.Panel>
        ))}
      </Tabs>
    </Page>
  );
};

export default CataloguePage;
