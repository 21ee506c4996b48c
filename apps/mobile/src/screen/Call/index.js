import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useSignal} from '../../hook/useSignal';
import {selectCall, selectPhase} from '../../store/call';
import {activeConnection} from '../../store/call/actions';
import InCall from './_Partials/InCall';
import Over from './_Partials/Over';
import Ringing from './_Partials/Ringing';
import Waiting from './_Partials/Waiting';

// Only shows the call. Leaving it changes nothing: the call layer holds it.
const Call = ({navigation}) => {
  const call = useSelector(selectCall);
  const phase = useSelector(selectPhase);
  const left = useSelector((state) => state.call.left);
  const connection = useSignal(activeConnection);
  const isFocused = useIsFocused();
  const nothingToShow = !call || (left && phase === 'cancelled');

  useEffect(() => {
    if (nothingToShow && isFocused) {
      navigation.goBack();
    }
  }, [nothingToShow, isFocused, navigation]);

  if (nothingToShow) {
    return null;
  }
  if (phase === 'waiting') {
    return <Waiting call={call} />;
  }
  if (phase === 'in_call') {
    return connection && <InCall call={call} connection={connection} />;
  }
  return ['ringing', 'dropped'].includes(phase) ? (
    <Ringing call={call} dropped={phase === 'dropped'} />
  ) : (
    <Over call={call} phase={phase} />
  );
};

export default Call;
