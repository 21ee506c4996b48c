import {Anchor} from '@mantine/core';

export const PhoneLink = ({phone, ...props}) => (
  <Anchor
    href={`tel:${phone.replace(/[^\d+]/g, '')}`}
    className="figures"
    fw={800}
    underline="always"
    {...props}>
    {phone}
  </Anchor>
);
