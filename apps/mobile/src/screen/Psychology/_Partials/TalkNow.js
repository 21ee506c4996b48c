import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {Button, Text} from '../../../components/Common';
import DutyStatus from '../../../components/DutyStatus';
import {useTalkNow} from '../../../hook/useTalkNow';

const TalkNow = () => {
  const {t} = useTranslation();
  const {start, starting} = useTalkNow();
  return (
    <View style={layout.stack}>
      <Text role="heading" aria-level={2} variant="title">
        {t('psychology.needToTalk')}
      </Text>
      <Button
        icon="video"
        title={t('psychology.talkNow')}
        loading={starting}
        onPress={start}
      />
      {/* Below the button, so that its late arrival moves nothing under a thumb. */}
      <DutyStatus kind="psychology" />
      <Text variant="caption">{t('psychology.disclaimer')}</Text>
    </View>
  );
};

export default TalkNow;
