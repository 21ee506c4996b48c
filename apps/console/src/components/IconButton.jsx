import {ActionIcon, Tooltip} from '@mantine/core';

export const IconButton = ({icon: Icon, label, ...props}) => (
  <Tooltip label={label} events={{hover: true, focus: true, touch: false}}>
    <ActionIcon variant="subtle" size={44} aria-label={label} {...props}>
      <Icon size={22} aria-hidden />
    </ActionIcon>
  </Tooltip>
);
