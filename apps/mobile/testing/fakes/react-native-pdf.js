import {useEffect} from 'react';
import {View} from 'react-native';
import {contentOf} from './@dr.pogodin/react-native-fs';

const Pdf = ({source: {uri}, trustAllCerts = true, onError, ...props}) => {
  const isDamaged = !contentOf(uri).toString().startsWith('%PDF-');
  useEffect(() => {
    if (isDamaged) {
      onError(new Error('File not in PDF format or corrupted'));
    }
  }, [isDamaged, onError]);
  return <View testID="pdf" trustAllCerts={trustAllCerts} {...props} />;
};

export default Pdf;
