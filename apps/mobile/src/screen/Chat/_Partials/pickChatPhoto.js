import i18n from '../../../locales';
import {chatPhotos} from '../../../services/chat';
import {openSettings} from '../../../services/device/permissions';
import {choosePhoto, takePhoto} from '../../../services/device/photoPicker';
import {ask, toast} from '../../../utils/feedback';
import {problemMessage} from '../../../utils/problems';

// Resolves to a photo kept on the phone, or to nothing.
export const pickChatPhoto = async () => {
  const pick = await ask({
    title: i18n.t('chat.attach'),
    choices: [
      {label: i18n.t('chat.takePhoto'), icon: 'camera', value: takePhoto},
      {
        label: i18n.t('chat.choosePhoto'),
        icon: 'image',
        variant: 'outline',
        value: choosePhoto,
      },
    ],
  });
  try {
    const picked = await pick?.();
    return picked && (await chatPhotos.keep(picked));
  } catch (error) {
    toast(
      problemMessage(error),
      error.code === 'camera_denied' && {
        label: i18n.t('common.openSettings'),
        onPress: openSettings,
      },
    );
    return null;
  }
};
