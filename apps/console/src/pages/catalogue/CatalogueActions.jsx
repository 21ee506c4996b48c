import {Button, Group} from '@mantine/core';
import {IconHistory} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {AddButton} from '../../components/AddButton.jsx';
import {refetch} from '../../services/queryClient.js';
import {ImportExport} from '../imports/ImportExport.jsx';

// The buttons above either catalogue table.
export const CatalogueActions = ({
  kind,
  addLabel,
  onAdd,
  onHistory,
  children,
}) => {
  const {t} = useTranslation();
  return (
    <Group gap="sm">
      <AddButton onClick={onAdd}>{addLabel}</AddButton>
      {children}
      <ImportExport kind={kind} onImported={() => refetch(kind)} />
      <Button
        variant="outline"
        leftSection={<IconHistory size={18} aria-hidden />}
        onClick={onHistory}>
        {t('history.title')}
      </Button>
    </Group>
  );
};
