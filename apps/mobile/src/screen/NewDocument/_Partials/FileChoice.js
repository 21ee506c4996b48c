import {DOCUMENT_MAX_MEGABYTES} from '@telehealth/rules/documentFile';
import {DOCUMENT_TYPES} from '@telehealth/rules/schemas/documents';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {RADIUS, SPACE} from '../../../assets/styles/variables';
import {
  Button,
  Card,
  Icon,
  IconDisc,
  Notice,
  Text,
} from '../../../components/Common';
import {chooseFile} from '../../../services/device/filePicker';
import {openSettings} from '../../../services/device/permissions';
import {choosePhoto, takePhoto} from '../../../services/device/photoPicker';
import {Picture} from '../../../services/device/Picture';
import {problemMessage} from '../../../utils/problems';

const SOURCES = [
  {name: 'camera', icon: 'camera-outline', pick: takePhoto},
  {name: 'photos', icon: 'image-outline', pick: choosePhoto},
  {name: 'file', icon: 'file-outline', pick: () => chooseFile(DOCUMENT_TYPES)},
];

const Preview = ({picked, mime}) => {
  const {t} = useTranslation();
  return mime === 'application/pdf' ? (
    <Card style={layout.row}>
      <IconDisc name="file-pdf-box" />
      <Text variant="strong" style={layout.fill}>
        {picked.name}
      </Text>
    </Card>
  ) : (
    <Card>
      <Picture
        uri={picked.uri}
        label={t('documents.preview')}
        contentFit="contain"
        style={styles.photo}
      />
    </Card>
  );
};

const FileChoice = ({attachment, problem, picking, attachFrom}) => {
  const {t} = useTranslation();
  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        {SOURCES.map(({name, icon, pick}) => (
          <Card
            key={name}
            aria-label={t(`documents.source.${name}`)}
            disabled={picking}
            style={[layout.centered, styles.source]}
            onPress={() => attachFrom(pick)}>
            <Icon name={icon} size={30} />
            <Text variant="strong" color="accent">
              {t(`documents.source.${name}`)}
            </Text>
          </Card>
        ))}
      </View>
      {problem ? (
        <Notice
          tone="danger"
          action={
            problem.code === 'camera_denied' && (
              <Button
                variant="outline"
                title={t('common.openSettings')}
                onPress={openSettings}
              />
            )
          }>
          {problemMessage(problem)}
        </Notice>
      ) : (
        <Text variant="caption">
          {t('documents.fileHint', {megabytes: DOCUMENT_MAX_MEGABYTES})}
        </Text>
      )}
      {attachment && <Preview {...attachment} />}
    </View>
  );
};

const styles = StyleSheet.create({
  source: {flexGrow: 1, gap: SPACE.xs},
  photo: {height: 160, borderRadius: RADIUS.pill},
});

export default FileChoice;
