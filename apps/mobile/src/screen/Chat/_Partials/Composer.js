import {MESSAGE_MAX_LENGTH} from '@telehealth/rules/schemas/care';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles, useColors} from '../../../assets/styles/theme';
import {
  FONT,
  FONT_SIZE,
  RADIUS,
  SPACE,
  TOUCH_TARGET,
} from '../../../assets/styles/variables';
import {IconButton, Labelled, Text} from '../../../components/Common';
import {chatPhotos} from '../../../services/chat';
import {draftChanged} from '../../../store/chat';
import {problemMessage} from '../../../utils/problems';
import MessagePicture from './MessagePicture';
import {pickChatPhoto} from './pickChatPhoto';

const NO_DRAFT = {};

const useStyles = makeStyles(({colors}) => ({
  composer: {gap: SPACE.xs, padding: SPACE.xs, backgroundColor: colors.ground},
  bar: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs},
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 130,
    // A phone's box grows with its text unasked; this tells a browser's to.
    fieldSizing: 'content',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
    borderColor: colors.muted,
    outlineColor: colors.accent,
    fontFamily: FONT.regular,
    fontSize: FONT_SIZE.lg,
    color: colors.text,
  },
  send: {borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.brand},
  preview: {width: 64, height: 64, borderRadius: RADIUS.control},
}));

const Composer = ({chat, onSent}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {threadId} = chat;
  const {text = '', photo} = useSelector(
    (state) => state.chat.drafts[threadId] ?? NO_DRAFT,
  );
  const words = text.trim();
  const tooLong = words.length > MESSAGE_MAX_LENGTH;
  const change = (changes) => dispatch(draftChanged({threadId, ...changes}));

  const replacePhoto = (next) => {
    change({photo: next});
    return photo && chatPhotos.discard(photo);
  };
  const attach = async () => {
    const picked = await pickChatPhoto();
    return picked && replacePhoto(picked);
  };
  const send = () => {
    chat.send({text: words, photo});
    change({text: '', photo: null});
    onSent();
  };

  return (
    <View style={styles.composer}>
      {photo ? (
        <View style={layout.row}>
          <MessagePicture file={photo.file} style={styles.preview} />
          <Text color="muted" style={layout.fill}>
            {t('chat.photoReady')}
          </Text>
          <IconButton
            icon="close"
            label={t('chat.removePhoto')}
            onPress={() => replacePhoto(null)}
          />
        </View>
      ) : null}
      <Labelled error={tooLong && problemMessage({code: 'message_too_long'})}>
        <View style={styles.bar}>
          <IconButton
            icon="paperclip"
            label={t('chat.attach')}
            onPress={attach}
          />
          <TextInput
            multiline
            aria-label={t('chat.message')}
            placeholder={t('chat.placeholder')}
            placeholderTextColor={useColors().muted}
            value={text}
            onChangeText={(typed) => {
              change({text: typed});
              chat.tellTyping();
            }}
            style={styles.input}
          />
          <IconButton
            icon="send"
            label={t('chat.send')}
            color="onBrand"
            size={22}
            disabled={tooLong || !(words || photo)}
            onPress={send}
            style={styles.send}
          />
        </View>
      </Labelled>
    </View>
  );
};

export default Composer;
