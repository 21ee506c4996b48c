import {useTranslation} from 'react-i18next';
import {Page} from '../../components/Page.jsx';

const AgendaPage = () => {
  const {t} = useTranslation();
  return <Page title={t('shell.pages.agenda')} />;
};

export default AgendaPage;
