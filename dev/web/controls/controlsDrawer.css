.controls-button {
  position: fixed;
  top: 0;
  left: 50%;
  height: var(--inset-top);
  translate: -50%;
  color: #fff;
  font-size: 12px;

  > span {
    display: flex;
    align-items: center;
    gap: 4px;
    padding: 2px 10px;
    border-radius: 11px;
    background: #334155;
  }
  .icon {
    font-size: 14px;
  }
}

.controls-drawer {
  --control-height: 44px;
  position: fixed;
  inset: var(--inset-top) 0 0;
  overflow: auto;
  background: var(--card);
  color: var(--text);
}

.speech-caption {
  position: fixed;
  inset: 0 0 auto;
  display: grid;
  place-items: center;
  min-height: var(--inset-top);
  padding: 2px 12px;
  visibility: hidden;
  background: #1e3a8a;
  color: #fff;
  font-size: 12px;
  line-height: 15px;
  text-align: center;
  pointer-events: none;
  animation: show-caption 5s;
}

@keyframes show-caption {
  from {
    visibility: visible;
  }
}
