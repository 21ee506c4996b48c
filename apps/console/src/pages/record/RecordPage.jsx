import {useTranslation} from 'react-i18next';
import {Page} from '../../components/Page.jsx';

const RecordPage = () => {
  const {t} = useTranslation();
  return <Page title={t('shell.pages.record')} />;
};

export default RecordPage;
