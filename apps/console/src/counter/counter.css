/* A tint, so that the grey second line stays readable on the chosen row. */
.counter-match[data-combobox-selected] {
  background: var(--mantine-primary-color-light);
  color: inherit;
  outline: 2px solid var(--mantine-color-anchor);
}
