.call-stage {
  position: relative;
  display: flex;
  flex: 1.5;
  min-height: 15rem;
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
  width: 8rem;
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
