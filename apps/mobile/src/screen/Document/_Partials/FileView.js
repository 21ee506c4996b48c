import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import layout from '../../../assets/styles/partials/layout';
import {EmptyState} from '../../../components/Common';
import ZoomablePhoto from '../../../components/ZoomablePhoto';

const FileView = ({uri, mime, title}) => {
  const {t} = useTranslation();
  const [failed, setFailed] = useState(false);
  const onError = useCallback(() => setFailed(true), []);
  if (failed) {
    return (
      <EmptyState
        icon="file-alert-outline"
        tone="warning"
        title={t('documents.cannotShow')}
        message={t('documents.cannotShowHint')}
      />
    );
  }
  const Viewer =
    mime === 'application/pdf'
      ? require('../../../services/device/PdfView').PdfView
      : ZoomablePhoto;
  return (
    <Viewer uri={uri} label={title} style={layout.fill} onError={onError} />
  );
};

export default FileView;
