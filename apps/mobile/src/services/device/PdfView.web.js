import {View} from 'react-native';

const FRAME = {flex: 1, border: 0};

export const PdfView = ({uri, label, style}) => (
  <View style={style}>
    <iframe src={`${uri}#toolbar=0&view=FitH`} title={label} style={FRAME} />
  </View>
);
