import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {extensionOf} from '@telehealth/rules/documentFile';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {useColors} from '../../../assets/styles/theme';
import {
  Button,
  IconButton,
  QueryState,
  Screen,
} from '../../../components/Common';
import {useLargeText} from '../../../hook/useLargeText';
import {shareFile} from '../../../services/device/share';
import {documentFileQuery, fileNameOf} from '../../../services/documents';
import {removeDocument} from '../../../store/documents/actions';
import {confirm} from '../../../utils/feedback';
import {toastProblem} from '../../../utils/problems';
import Details from './Details';
import FileView from './FileView';
import RenameSheet from './RenameSheet';

const styles = StyleSheet.create({actions: {justifyContent: 'space-around'}});

const OpenDocument = ({document}) => {
  const {t} = useTranslation();
  const largeText = useLargeText();
  const navigation = useNavigation();
  const file = useQuery(documentFileQuery(document));
  const [renaming, setRenaming] = useState(false);
  const {title, mime} = document;

  const share = () =>
    shareFile(fileNameOf(document), {
      shownName: `${title}.${extensionOf(document)}`,
      type: mime,
    }).catch(toastProblem);

  const sharing = {
    icon: 'share-variant-outline',
    disabled: !file.data,
    onPress: share,
  };

  const remove = async () => {
    const confirmed = await confirm({
      title: t('documents.deleteTitle', {title}),
      message: t('documents.deleteHint'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed) {
      navigation.goBack();
      removeDocument(document).catch(toastProblem);
    }
  };

  return (
    <Screen
      title={title}
      scroll={false}
      footer={
        <View style={[layout.row, styles.actions]}>
          {largeText ? (
            <IconButton label={t('documents.share')} {...sharing} />
          ) : (
            <Button
              title={t('documents.share')}
              style={layout.fill}
              {...sharing}
            />
          )}
          <IconButton
            icon="pencil-outline"
            label={t('documents.rename')}
            onPress={() => setRenaming(true)}
          />
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t('common.delete')}
            onPress={remove}
          />
        </View>
      }>
      <Details document={document} />
      <View style={[layout.fill, {backgroundColor: useColors().surface}]}>
        <QueryState query={file}>
          {(uri) => <FileView uri={uri} mime={mime} title={title} />}
        </QueryState>
      </View>
      {renaming && (
        <RenameSheet document={document} onClose={() => setRenaming(false)} />
      )}
    </Screen>
  );
};

export default OpenDocument;
