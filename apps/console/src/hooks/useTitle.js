import {useDocumentTitle} from '@mantine/hooks';

export const useTitle = (title) =>
  useDocumentTitle(`${title} · Telehealth Guidance`);
