import {formatMoney} from '@telehealth/rules/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDateTime} from '../../utils/format';
import {Text} from '../Common';

const SavedTotal = ({list: {totalCents, savingCents, checkedAt}}) => {
  const {t} = useTranslation();
  return (
    <View accessible>
      <Text variant="label">{t('medicines.saved.total')}</Text>
      <Text variant="display">{formatMoney(totalCents)}</Text>
      {savingCents > 0 && (
        <Text variant="strong" color="success">
          {t('medicines.saving', {amount: formatMoney(savingCents)})}
        </Text>
      )}
      <Text variant="caption">
        {t('medicines.saved.checked', {when: formatDateTime(checkedAt)})}
      </Text>
    </View>
  );
};

export default SavedTotal;
