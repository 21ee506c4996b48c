import {Stack, Tabs} from '@mantine/core';

// `tabs` are {name, label, content, ...the tab's own props}. Only the open one is mounted.
export const TabSet = ({tabs, grow, ...props}) => (
  <Tabs defaultValue={tabs[0].name} keepMounted={false} {...props}>
    <Tabs.List grow={grow} mb="md">
      {tabs.map(({name, label, content, ...tab}) => (
        <Tabs.Tab key={name} value={name} px={grow ? 'xs' : undefined} {...tab}>
          {label}
        </Tabs.Tab>
      ))}
    </Tabs.List>
    {tabs.map(({name, content}) => (
      <Tabs.Panel key={name} value={name}>
        <Stack gap="sm">{content}</Stack>
      </Tabs.Panel>
    ))}
  </Tabs>
);
