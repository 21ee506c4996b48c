import {ActionIcon, Tooltip} from '@mantine/core';
import {loadingProps} from './BusyButton.jsx';

export const IconButton = ({icon: Icon, label, loading, ...props}) => (
  <Tooltip label={label} events={{hover: true, focus: true, touch: false}}>
    <ActionIcon
      variant="subtle"
      size={44}
      aria-label={label}
      {...loadingProps(loading)}
      {...props}>
      <Icon size={22} aria-hidden />
    </ActionIcon>
  </Tooltip>
);
