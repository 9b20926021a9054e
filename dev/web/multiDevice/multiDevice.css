.multi-device-page {
  display: grid;
  grid-template: 100vh / 336px minmax(0, 1fr);
  background: light-dark(#e2e8f0, #334155);
  color: var(--text);

  main {
    display: flex;
    align-items: center;
    justify-content: space-evenly;
    container-type: size;
  }
}

.sidebar {
  --map-height: 110px;
  display: flex;
  flex-direction: column;
  overflow: auto;
  background: var(--card);
  scrollbar-width: thin;

  .introduction + .control-section {
    flex: 1;
  }
}

.introduction {
  padding: 16px 16px 14px;
  color: var(--quiet-text);

  header {
    display: flex;
    align-items: center;
    gap: 10px;
    font-size: 11.5px;
  }
  h1 {
    color: var(--text);
    font: 20px/22px Inter-Bold;
    letter-spacing: -0.4px;
  }
  strong {
    color: var(--text);
    white-space: nowrap;
  }
  ol {
    display: grid;
    gap: 7px;
    margin-top: 14px;
    list-style: none;
  }
  li {
    position: relative;
    padding-left: 28px;
  }
  li::before {
    content: counter(list-item, upper-alpha);
    position: absolute;
    left: 0;
    width: 19px;
    border-radius: 6px;
    background: var(--accent-tint);
    color: var(--accent);
    font: 11px/19px Inter-Bold;
    text-align: center;
  }
}

.device-column {
  /* The header, the output log, the bezel and the margins. */
  --fixed-height: 160px;
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: min(31.5cqw, (100cqh - var(--fixed-height)) * 375 / 812 + 14px, 389px);

  > header {
    display: flex;
    align-items: center;
    justify-content: center;
    align-self: center;
    width: 31.5cqw;
    gap: 7px;
    white-space: nowrap;
  }
  > header h2 {
    overflow: hidden;
    font-size: 14px;
    text-overflow: ellipsis;
  }
  > header p {
    flex-shrink: 9999;
    overflow: hidden;
    color: var(--quiet-text);
    font-size: 12px;
    text-overflow: ellipsis;
  }
  .output-log {
    height: 72px;
    border: solid transparent;
    border-width: 9px 12px;
    border-radius: 14px;
    background: var(--card);
  }
}

.device-frame {
  position: relative;
  padding: 7px;
  border-radius: 38px;
  background: #020617;
  box-shadow:
    0 0 0 1.5px #64748b,
    0 14px 28px -10px #02061812;
}

.device-screen {
  position: relative;
  aspect-ratio: 375 / 812;
  overflow: clip;
  border-radius: 31px;
  background: #0b1120;

  &::before {
    content: 'Starting…' / '';
    position: absolute;
    inset: 48% 0 auto;
    color: #cbd5e1;
    text-align: center;
  }
  iframe {
    position: absolute;
    border: 0;
    transform: scale(var(--scale));
    transform-origin: 0 0;
    /* Scaling one layer leaves no subpixel gaps between the app's views. */
    will-change: transform;
  }
  &::after {
    content: '';
    position: absolute;
    top: 1.5%;
    left: 48%;
    width: 4%;
    aspect-ratio: 1;
    border-radius: 50%;
    background: #000;
    box-shadow: 0 0 0 1px #1e293b;
  }
}

.vibration-pulse {
  position: absolute;
  inset: 0;
  border-radius: inherit;

  @media (prefers-reduced-motion: no-preference) {
    animation: pulse-outline 0.35s ease-out 2;
  }
}

@keyframes pulse-outline {
  from {
    box-shadow: 0 0 0 2px #f59e0b;
  }
  to {
    box-shadow: 0 0 0 12px #f59e0b00;
  }
}
