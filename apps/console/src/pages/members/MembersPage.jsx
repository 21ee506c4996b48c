import {useTranslation} from 'react-i18next';
import {Page} from '../../components/Page.jsx';

const MembersPage = () => {
  const {t} = useTranslation();
  return <Page title={t('shell.pages.members')} />;
};

export default MembersPage;
