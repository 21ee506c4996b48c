h1,
h2,
h3,
h4 {
  color: var(--heading);
}

body {
  overflow-wrap: break-word;
}

.mantine-Input-wrapper[data-variant='default']:not([data-error]) {
  --input-bd: var(--muted);
  --input-bg: var(--ground);
}

.mantine-Input-input:focus {
  box-shadow: 0 0 0 1px var(--input-bd);
}

.mantine-InputWrapper-label,
.mantine-Modal-title {
  font-weight: 700;
}

.mantine-Modal-title {
  font-size: var(--mantine-font-size-xl);
  line-height: 1.25;
}

.mantine-Modal-body .form-buttons {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin-block: -10px;
  padding-block: 10px;
  background: var(--ground);
}

.mantine-Modal-content {
  scroll-padding-block: 4rem;
}

.mantine-Checkbox-input:not(:checked) {
  border-color: var(--muted);
}

.mantine-Badge-root {
  flex-shrink: 0;
  min-width: max-content;
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 20px;
  min-height: 3.5rem;
  padding: 0 20px;
  background: var(--brand);
  color: white;
}

.top-bar :focus-visible {
  outline: 2px solid white;
  outline-offset: -4px;
}

.top-bar-item {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 3.5rem;
  padding: 0 15px;
  color: white;
  font-weight: 700;
  text-decoration: none;
}

.top-bar-item svg {
  flex: none;
}

.top-bar-item:hover,
.top-bar-item[aria-current] {
  background: rgb(0 0 0 / 18%);
}

.top-bar-item[aria-current] {
  box-shadow: inset 0 -4px white;
}

@media (max-width: 52em) {
  .top-bar {
    gap: 0;
    min-height: 2.75rem;
    padding: 0 5px;
  }

  .top-bar-item {
    gap: 5px;
    height: 2.75rem;
    padding: 0 8px;
    font-size: var(--mantine-font-size-xs);
  }
}

/* These hold the focus only until the next Tab. */
:is(
  main,
  section,
  aside,
  article,
  td,
  h2,
  [role='group'],
  [role='tabpanel']
)[tabindex='-1'] {
  outline: none;
}

.typed {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.figures {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.band {
  display: flex;
  justify-content: space-between;
  margin: 0;
  padding: 5px 15px;
  background: var(--surface);
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 5px;
  margin: 0;
}

.facts > div {
  flex: auto;
  min-width: min(9rem, 45%);
}

.facts dt {
  padding: 0 10px;
  background: var(--surface);
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
}

.facts dd {
  margin: 0;
  padding: 2px 10px;
  font-weight: 700;
}

.dated-card {
  display: flex;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  background: var(--surface);
}

.dated-card-date {
  flex: 0 0 3.25rem;
  padding: 12px 0;
  background: var(--brand);
  color: white;
  text-align: center;
}
