import {Button} from '@mantine/core';
import {IconPlus} from '@tabler/icons-react';

export const AddButton = (props) => (
  <Button leftSection={<IconPlus size={18} aria-hidden />} {...props} />
);
