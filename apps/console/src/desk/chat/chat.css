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
