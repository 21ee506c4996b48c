import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {Button} from '../../../components/Common';
import {useSavedMedicines, useSetSaved} from '../../../hook/useSavedMedicines';
import {toast} from '../../../utils/feedback';
import {ROUTES} from '../../../variables/routes';

const styles = StyleSheet.create({action: {flexGrow: 1}});

const PersonalActions = ({medicine}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, name} = medicine;
  const isSaved = useSavedMedicines().data?.items.some((one) => one.id === id);
  const setSaved = useSetSaved();

  const toggleSaved = () =>
    setSaved.mutate(
      {id, saved: !isSaved},
      {
        onSuccess: () =>
          toast(
            t(isSaved ? 'medicines.saved.removed' : 'medicines.saved.added'),
          ),
      },
    );
  const remind = () =>
    navigation.navigate(ROUTES.ALARM_EDITOR, {
      medicine: {id, name},
    });

  return (
    <View style={layout.wrap}>
      <Button
        variant="outline"
        style={styles.action}
        icon={isSaved ? 'bookmark-check' : 'bookmark-plus-outline'}
        title={t(isSaved ? 'medicines.saved.isSaved' : 'common.save')}
        aria-label={t(
          isSaved ? 'medicines.saved.remove' : 'medicines.saved.add',
        )}
        loading={setSaved.isPending}
        onPress={toggleSaved}
      />
      <Button
        variant="outline"
        style={styles.action}
        icon="alarm"
        title={t('medicines.remind')}
        onPress={remind}
      />
    </View>
  );
};

export default PersonalActions;
