.sentence::first-letter,
.agenda-day::first-letter {
  text-transform: uppercase;
}

.agenda-day {
  display: block;
  padding-inline: 5px;
  border-radius: var(--mantine-radius-xs);
  text-align: center;
}

.agenda-day[aria-current] {
  background: var(--brand);
  color: white;
}

.agenda-session {
  padding: 5px 10px 10px;
  border: 1px solid var(--accent);
  border-left-width: 5px;
  border-radius: var(--mantine-radius-sm);
  color: inherit;
  text-decoration: none;
}

.agenda-session:hover {
  background: var(--surface);
}

.agenda-session:is(
  [data-state='cancelled'],
  [data-state='done'],
  [data-state='no_show']
) {
  border-color: var(--line);
  color: var(--muted);
}

.agenda-free {
  padding: 5px 10px;
  border: 1px dashed var(--line);
  border-radius: var(--mantine-radius-sm);
}
