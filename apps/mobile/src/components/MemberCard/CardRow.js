import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {useCard} from '../../hook/useCard';
import {ROUTES} from '../../variables/routes';
import {Card, Icon, Text} from '../Common';
import StandingPill from './StandingPill';

const CardRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {standing} = useCard({enabled: false});
  return (
    <Card style={layout.row} onPress={() => navigation.navigate(ROUTES.CARD)}>
      <Icon name="qrcode" size={44} color="heading" />
      <View style={layout.fill}>
        <Text variant="heading">{t('card.title')}</Text>
        {standing && standing !== 'valid' ? (
          <StandingPill standing={standing} />
        ) : (
          <Text variant="caption">{t('card.hint')}</Text>
        )}
      </View>
      <Icon name="chevron-right" color="muted" />
    </Card>
  );
};

export default CardRow;
