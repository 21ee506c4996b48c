import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import RingNotice from '../../../components/Alarms/RingNotice';
import {Button, Notice} from '../../../components/Common';
import {useBook} from '../../../hook/useAlarms';
import {zoneChangeSeen} from '../../../store/alarms';

const Notices = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {movedFromZone} = useBook();
  return (
    <>
      <RingNotice />
      {movedFromZone && (
        <Notice
          icon="earth"
          title={t('alarms.zoneChanged')}
          action={
            <Button
              variant="outline"
              title={t('alarms.understood')}
              onPress={() => dispatch(zoneChangeSeen())}
            />
          }>
          {t('alarms.zoneChangedHint')}
        </Notice>
      )}
    </>
  );
};

export default Notices;
