.control-section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px 16px;
  border-top: 1px solid var(--line);

  > header {
    display: flex;
    justify-content: space-between;
    color: var(--quiet-text);
  }
  h2 {
    color: var(--text);
  }
}

.segmented-control {
  display: flex;
  padding: 3px;
  border-radius: 11px;
  background: var(--fill);

  button {
    flex: 1;
    height: 28px;
    border-radius: 8px;
    color: var(--quiet-text);
  }
}

.button-row {
  display: flex;
  gap: 6px;

  > * {
    flex: auto;
    height: var(--control-height);
    padding: 0 8px;
    border: 0;
    border-radius: 9px;
    background: var(--fill);
    color: inherit;
    font: 12px Inter-SemiBold;
  }
}

.button-row select {
  border-right: 6px solid transparent;
}

.device-toggles {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 6px;

  button {
    display: grid;
    place-content: center;
    gap: 4px;
    height: 54px;
    border-radius: 11px;
    background: var(--fill);
    font-size: 11px;
    letter-spacing: -0.2px;
  }
}

.control-section button {
  &:hover {
    background: var(--accent-tint);
  }
  &[aria-pressed='true'] {
    background: var(--selected);
    color: #fff;
  }
}

.movement-controls {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 6px;
}

.overview-map {
  position: relative;
  display: flex;
  flex: 1 0 var(--map-height, 200px);
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 12px;
  isolation: isolate;
}

.map-hint {
  position: absolute;
  top: 7px;
  right: 7px;
  padding: 2px 9px;
  border-radius: 11px;
  background: var(--card);
  box-shadow: 0 1px 3px #0f172a33;
  font-size: 11px;
  line-height: 18px;

  &:is(p) {
    pointer-events: none;
  }
}

.device-badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: #475569;
  color: #fff;
  font: 13px/1 Inter-Bold;

  &[data-selected='true'] {
    background: var(--selected);
  }
  .overview-map & {
    box-shadow: 0 0 0 2px #fff;
  }
}

.output-log {
  display: flex;
  flex-direction: column;
  gap: 3px;
  overflow: auto;
  overflow-anchor: none;
  color: var(--quiet-text);
  font-size: 12px;
  line-height: 16px;
  scrollbar-width: thin;

  p {
    display: flex;
    gap: 6px;
    overflow-wrap: anywhere;
    white-space: pre-line;
  }
  p:not([data-kind='vibration']) {
    color: var(--text);
    font-family: Inter-SemiBold;
  }
  .icon {
    font-size: 15px;
  }
  small {
    margin: auto;
    font-size: inherit;
    text-align: center;
    text-wrap: balance;
  }
}
