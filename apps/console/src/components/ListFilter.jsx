import {Group, NativeSelect} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {SearchInput} from './SearchInput.jsx';

// A search field beside a choice of what to show. `filter` is from useListFilter.
export const ListFilter = ({filter, searchLabel, allLabel, choices}) => {
  const {t} = useTranslation();
  return (
    <Group gap="sm">
      <SearchInput
        flex="1 1 280px"
        label={searchLabel}
        onSearch={(q) => filter.change({q})}
      />
      <NativeSelect
        aria-label={t('common.show')}
        data={[{value: '', label: allLabel}, ...choices]}
        value={filter.show}
        onChange={(event) => filter.change({show: event.target.value})}
      />
    </Group>
  );
};
