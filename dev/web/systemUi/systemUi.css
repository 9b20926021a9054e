:root {
  --inset-top: 24px;
  --inset-bottom: 0px;

  @media (min-height: 700px) {
    --inset-top: 40px;
    --inset-bottom: 20px;
  }
}

/* A page cannot set env(safe-area-inset-*), so override the padding that reads it. */
[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

#app {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

#app [role='banner'] {
  anchor-name: --emergency-banner;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 24px;
  color: #fff;
  font-size: 14px;

  > * {
    display: flex;
    align-items: center;
    gap: 5px;
  }
  .icon {
    font-size: 16px;
  }
}

.battery {
  display: flex;
  width: 23px;
  height: 12px;
  padding: 1px;
  border: 1px solid #fff9;
  border-radius: 4px;
  span {
    border-radius: 2px;
    background: #fff;
  }
}

.home-indicator {
  position: fixed;
  bottom: calc(var(--inset-bottom) - 13px);
  left: calc(50% - 60px);
  width: 120px;
  height: 4px;
  border-radius: 2px;
  background: #94a3b8;
  pointer-events: none;
}

.launcher,
.tray {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 24px;
  padding: calc(var(--inset-top) + 12px) 12px 48px;
  color: #fff;
}

.tray {
  background: #0b1120f2;
}

.launcher {
  background: linear-gradient(#0b1120, #1e293b 45%, #475569);

  > time {
    margin-top: 32px;
    font: 72px/1 Inter-SemiBold;
    letter-spacing: -2px;
  }
  > button {
    display: grid;
    gap: 6px;
  }
  > button .app-icon {
    width: 62px;
  }
}

.notification-list {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  width: 100%;
  overflow: auto;
  text-align: center;
}

.notification {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 14px;
  border-radius: 20px;
  background: light-dark(#fff, #334155);
  color: var(--text);
  font: 14px/19px Inter-Regular;
  text-align: left;

  strong {
    display: block;
    font-size: 15px;
  }
}

.heads-up {
  position: fixed;
  inset: anchor(--emergency-banner bottom, 92px) 8px auto;
  margin-top: 6px;
  border-radius: 20px;
  box-shadow: 0 8px 32px #02061766;
}
