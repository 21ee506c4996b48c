import {Box, Group, Text, UnstyledButton} from '@mantine/core';
import {IconLanguage} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {chooseLanguage, LANGUAGES} from '../app/i18n.js';

const LanguageSwitch = ({compact}) => {
  const {i18n} = useTranslation();
  const other = Object.keys(LANGUAGES).find(
    (language) => language !== i18n.language,
  );
  return (
    <UnstyledButton
      className="top-bar-item"
      lang={other}
      aria-label={LANGUAGES[other]}
      onClick={() => chooseLanguage(other)}>
      <IconLanguage size={18} aria-hidden />
      <Box component="span" visibleFrom={compact ? 'xs' : undefined}>
        {LANGUAGES[other]}
      </Box>
    </UnstyledButton>
  );
};

export const TopBar = ({children, end}) => (
  <header className="top-bar">
    <Text
      fw={800}
      size="lg"
      pl={{base: 'md', md: 0}}
      visibleFrom={children ? 'lg' : undefined}>
      Telehealth Guidance
    </Text>
    {children}
    <Group gap={0} ml="auto" wrap="nowrap" maw="100%">
      {end}
      <LanguageSwitch compact={Boolean(children)} />
    </Group>
  </header>
);
