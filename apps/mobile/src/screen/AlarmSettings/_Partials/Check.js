import {useTranslation} from 'react-i18next';
import {useFix} from '../../../components/Alarms/RingNotice';
import {Button, Notice} from '../../../components/Common';

// `passes` is null for a setting that the phone doesn't let an app read.
const Check = ({name, passes}) => {
  const {t} = useTranslation();
  const fix = useFix();
  const say = (key) => t(`alarmChecks.${name}.${key}`);
  if (passes) {
    return <Notice tone="success" title={say('good')} />;
  }
  return (
    <Notice
      tone={passes === null ? 'info' : 'warning'}
      title={say('bad')}
      action={
        <Button
          variant="outline"
          title={say('fix')}
          onPress={() => fix(name)}
        />
      }>
      {say('hint')}
    </Notice>
  );
};

export default Check;
