import Share from 'react-native-share';
import {exportFile} from './files';

export const openShareSheet = async (name, {shownName, type}) => {
  const url = await exportFile(name, shownName);
  await Share.open({url, type, failOnCancel: false});
};
