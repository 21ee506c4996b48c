import {useTranslation} from 'react-i18next';
import {Page} from '../../components/Page.jsx';

const QueuePage = () => {
  const {t} = useTranslation();
  return <Page title={t('shell.pages.queue')} />;
};

export default QueuePage;
