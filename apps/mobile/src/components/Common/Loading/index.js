import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {useColors} from '../../../assets/styles/theme';

const Loading = () => {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={useColors().accent}
      aria-label={t('common.loading')}
      style={[layout.fill, layout.padded]}
    />
  );
};

export default Loading;
