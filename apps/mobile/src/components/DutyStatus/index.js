import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useOnDuty} from '../../hook/useOnDuty';
import {Pill} from '../Common';

const styles = StyleSheet.create({centered: {alignSelf: 'center'}});

// Says nothing while it does not know.
const DutyStatus = ({kind, centered}) => {
  const {t} = useTranslation();
  const onDuty = useOnDuty(kind);
  return onDuty === undefined ? null : (
    <Pill
      tone={onDuty ? 'success' : 'warning'}
      label={t(`call.${kind}.${onDuty ? 'onDuty' : 'offDuty'}`)}
      style={centered && styles.centered}
    />
  );
};

export default DutyStatus;
