import {useTranslation} from 'react-i18next';
import {Page} from '../../components/Page.jsx';

const ContentPage = () => {
  const {t} = useTranslation();
  return <Page title={t('shell.pages.content')} />;
};

export default ContentPage;
