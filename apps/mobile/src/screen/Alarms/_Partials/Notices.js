import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import TroubleNotice from '../../../components/Alarms/TroubleNotice';
import {Button, Notice} from '../../../components/Common';
import {useBook} from '../../../hook/useAlarms';
import {useRingTrouble} from '../../../hook/useRingTrouble';
import {zoneChangeSeen} from '../../../store/alarms';

const Notices = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {movedFromZone} = useBook();
  const trouble = useRingTrouble();
  return (
    <>
      <TroubleNotice trouble={trouble} />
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
