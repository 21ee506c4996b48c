.duty-switch {
  flex: none;
  padding: 0 8px;
  font-weight: 700;
}

.duty-switch .mantine-Switch-track {
  --switch-bg: rgb(0 0 0 / 45%);
  box-shadow: 0 0 0 2px white;
}

.duty-switch input:checked + .mantine-Switch-track {
  --switch-bg: var(--mantine-color-green-filled);
}

.duty-switch input:focus-visible + .mantine-Switch-track {
  outline: 2px solid white;
  outline-offset: 4px;
}

.addendum {
  padding-left: 10px;
  border-left: 3px solid var(--tint);
}
