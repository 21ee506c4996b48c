import {TextInput} from '@mantine/core';
import {useDebouncedCallback} from '@mantine/hooks';
import {IconSearch} from '@tabler/icons-react';

// Calls `onSearch(text)` once typing pauses.
export const SearchInput = ({label, onSearch, ...props}) => {
  const search = useDebouncedCallback(onSearch, 250);
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      maxLength={100}
      autoComplete="off"
      leftSection={<IconSearch size={18} aria-hidden />}
      onChange={(event) => search(event.target.value.trim())}
      {...props}
    />
  );
};
