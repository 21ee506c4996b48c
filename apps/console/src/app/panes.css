.panes {
  display: grid;
  grid-template-columns: clamp(18rem, 24vw, 22rem) minmax(0, 1fr) clamp(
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

/* At 200% zoom the open item stays beside the list, and the member goes below. */
@media (max-width: 62em) {
  .panes {
    grid-template-columns: 18rem minmax(0, 1fr);
  }

  .panes:has(> .pane-side) {
    grid-template-rows: 100% max-content;
  }

  .pane-main:last-child {
    grid-column: auto;
  }

  .pane-side {
    grid-column: span 2;
    border-top: 1px solid var(--line);
    border-left: 0;
  }
}

@media (max-width: 38em) {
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
