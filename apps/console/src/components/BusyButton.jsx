import {Button} from '@mantine/core';

const renderInert = (props) => (
  <button
    {...props}
    disabled={false}
    aria-disabled
    onClick={(event) => event.preventDefault()}
  />
);

// Mantine disables a loading button, which takes the keyboard's focus off it.
export const loadingProps = (loading) => ({
  loading,
  renderRoot: loading ? renderInert : undefined,
});

export const BusyButton = ({loading, ...props}) => (
  <Button {...loadingProps(loading)} {...props} />
);
