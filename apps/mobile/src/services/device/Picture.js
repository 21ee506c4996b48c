import {Image} from 'expo-image';
import {useEffect, useMemo, useState} from 'react';
import {fileUri} from './files';

export const forgetPictures = () => Image.clearMemoryCache();

const useFileUri = (file, onError) => {
  const [found, setFound] = useState({});
  useEffect(() => {
    if (file) {
      fileUri(file).then(
        (uri) => setFound({file, uri}),
        () => setFound({file, missing: true}),
      );
    }
  }, [file]);
  useEffect(() => {
    if (found.missing) {
      onError?.();
    }
  }, [found, onError]);
  return found.file === file ? found.uri : undefined;
};

// Shows `uri` (with `headers` for our server) or the private `file`. Only a
// picture marked `isPublic` may be written to the disk cache.
export const Picture = ({
  uri,
  headers,
  file,
  isPublic = false,
  label,
  onError,
  ...imageProps
}) => {
  const address = useFileUri(file, onError) ?? uri;
  const authorization = headers?.Authorization;
  const source = useMemo(
    () =>
      address && {
        uri: address,
        ...(authorization && {headers: {Authorization: authorization}}),
      },
    [address, authorization],
  );
  return (
    <Image
      source={source}
      cachePolicy={isPublic ? 'memory-disk' : 'memory'}
      recyclingKey={address}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      onError={onError}
      {...imageProps}
    />
  );
};
