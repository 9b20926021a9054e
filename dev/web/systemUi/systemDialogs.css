.system-overlay {
  position: fixed;
  inset: anchor(--emergency-banner bottom, 92px) 0 0;
  display: flex;
  flex-direction: column;
  justify-content: end;
  background: #02061799;
  color: var(--text);
  font-size: 15px;
  line-height: 22px;
}

.system-sheet {
  display: flex;
  flex-direction: column;
  gap: 10px;
  margin: 8px 8px calc(var(--inset-bottom) + 8px);
  padding: 24px 20px 20px;
  overflow: auto;
  border-radius: 28px;
  background: var(--card);
  text-align: center;

  > .icon {
    color: var(--accent);
    font-size: 28px;
  }
  h2 {
    margin-bottom: 6px;
    font-size: 19px;
    line-height: 26px;
  }
  p {
    padding: 14px;
    border-radius: 16px;
    background: var(--fill);
    overflow-wrap: anywhere;
    text-align: left;
    white-space: pre-wrap;
  }
  p.dialer {
    font: 52px/1.2 Inter-SemiBold;
    letter-spacing: 4px;
    text-align: center;
  }
  small {
    color: var(--quiet-text);
    font-size: 13px;
  }
  button {
    min-height: 48px;
    border-radius: 24px;
    background: var(--accent-tint);
    color: var(--accent);
  }
  .field {
    min-height: 44px;
  }
}

.system-browser {
  display: flex;
  flex: 1;
  flex-direction: column;
  background: var(--card);

  iframe {
    flex: 1;
    width: 100%;
    border: 0;
  }
}

.address-bar {
  display: flex;
  align-items: center;
  padding: 4px 12px 4px 4px;
  border-bottom: 1px solid var(--line);

  button {
    display: grid;
    flex: none;
    place-items: center;
    width: 44px;
    height: 44px;
  }
  .icon {
    font-size: 22px;
  }
  p {
    flex: 1;
    padding: 7px 16px;
    overflow: hidden;
    border-radius: 18px;
    background: var(--fill);
    font-size: 14px;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
