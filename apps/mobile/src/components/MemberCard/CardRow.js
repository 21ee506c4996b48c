import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useCard} from '../../hook/useCard';
import {ROUTES} from '../../variables/routes';
import {LinkCard, Text} from '../Common';
import StandingPill from './StandingPill';

const CardRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {standing} = useCard({enabled: false});
  return (
    <LinkCard icon="qrcode" onPress={() => navigation.navigate(ROUTES.CARD)}>
      <Text variant="heading">{t('card.title')}</Text>
      {standing && standing !== 'valid' ? (
        <StandingPill standing={standing} />
      ) : (
        <Text variant="caption">{t('card.hint')}</Text>
      )}
    </LinkCard>
  );
};

export default CardRow;
