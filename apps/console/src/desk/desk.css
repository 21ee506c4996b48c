.duty-switch {
  padding: 0 10px;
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

.panes {
  display: grid;
  grid-template-columns: clamp(17rem, 24vw, 22rem) minmax(0, 1fr) clamp(
      20rem,
      28vw,
      28rem
    );
  height: 100%;
}

.panes > * {
  min-height: 0;
  overflow-y: auto;
}

.pane-list {
  border-right: 1px solid var(--line);
}

.pane-main {
  display: flex;
  flex-direction: column;
}

.pane-main:last-child {
  grid-column: span 2;
}

.pane-header {
  padding: 10px 15px;
  border-bottom: 1px solid var(--line);
}

.pane-side {
  padding: 15px;
  border-left: 1px solid var(--line);
}

.pane-side > * {
  flex-shrink: 0;
}

@media (max-width: 62em) {
  .panes {
    display: block;
  }

  .pane-main:not(:last-child) {
    height: 85dvh;
  }
}

.list-row {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 5px 15px;
  color: inherit;
  text-decoration: none;
  outline-offset: -2px;
}

.list-row:hover,
.list-row[aria-current] {
  background: var(--wash);
}

.list-row[aria-current] {
  box-shadow: inset 4px 0 var(--accent);
}

.addendum {
  padding-left: 10px;
  border-left: 3px solid var(--tint);
}

.messages {
  display: flex;
  flex: 1 1 0;
  flex-direction: column-reverse;
  overflow-y: auto;
  background: var(--surface);
  outline-offset: -2px;
}

.bubble {
  align-self: flex-start;
  max-width: min(80%, 38rem);
  padding: 8px 12px 5px;
  border-radius: 15px 15px 15px 5px;
  background: var(--ground);
}

.bubble[data-side='member'] .bubble-note {
  color: var(--muted);
}

.bubble[data-side='staff'] {
  align-self: flex-end;
  border-radius: 15px 15px 5px;
  background: var(--brand);
  color: white;
}

.bubble[data-side='staff'] .bubble-note {
  text-align: right;
}

.photo {
  display: block;
}

.photo-fitted {
  max-width: 80vw;
  max-height: 65vh;
}

.call-stage {
  position: relative;
  display: flex;
  flex: 1.5;
  min-height: 240px;
  background: black;
  color: white;
}

.call-remote {
  position: absolute;
  width: 100%;
  height: 100%;
}

.call-self {
  position: absolute;
  top: 10px;
  right: 10px;
  width: 128px;
  border-radius: var(--mantine-radius-sm);
  transform: scaleX(-1);
}

.call-notice {
  padding: 5px 10px;
  border-radius: var(--mantine-radius-xs);
  background: rgb(0 0 0 / 75%);
}

.call-toggle,
.call-toggle:hover {
  background: #3a4753;
  color: white;
}

.call-toggle[aria-pressed='true'] {
  background: white;
  color: black;
}

.pdf {
  width: min(80vw, 60rem);
  height: 75vh;
  border: 0;
}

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
