import Pdf from 'react-native-pdf';

// `uri` is a local file: given an address, the library would cache the PDF.
export const PdfView = ({uri, label, style, onError}) => (
  <Pdf
    source={{uri}}
    trustAllCerts={false}
    fitPolicy={0}
    maxScale={5}
    accessibilityLabel={label}
    style={style}
    onError={onError}
  />
);
