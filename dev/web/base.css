@font-face {
  font-family: Inter-Regular;
  src: url('../../app/src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../app/src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../app/src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../app/src/assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: MaterialIcons-Regular;
  font-display: block;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

body {
  margin: 0;
}

#simulator {
  font:
    13px/18px Inter-Regular,
    sans-serif;
}

:where(#simulator) {
  * {
    box-sizing: border-box;
  }
  h1,
  h2,
  h3,
  p,
  ol,
  ul {
    margin: 0;
    padding: 0;
    font-size: inherit;
  }
  h1,
  h2,
  h3,
  strong,
  button {
    font-family: Inter-SemiBold, sans-serif;
    font-weight: normal;
  }
  button {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font-size: inherit;
    cursor: pointer;
  }
  button:active {
    opacity: 0.7;
  }
  button:disabled {
    opacity: 0.45;
    cursor: default;
  }
}

.icon {
  flex: none;
  font: 18px/1 MaterialIcons-Regular;
}

.icon::before {
  content: attr(data-ligature);
}

:root {
  color-scheme: light dark;
  accent-color: var(--selected);
  --control-height: 32px;
  --selected: #2563eb;
  --card: light-dark(#fff, #1e293b);
  --fill: light-dark(#f1f5f9, #334155);
  --line: light-dark(#e2e8f0, #334155);
  --text: light-dark(#0f172a, #f8fafc);
  --quiet-text: light-dark(#475569, #cbd5e1);
  --accent: light-dark(#1d4ed8, #93c5fd);
  --accent-tint: light-dark(#dbeafe, #1e3a66);
}

.app-icon {
  display: grid;
  flex: none;
  width: 38px;
  aspect-ratio: 1;
  border-radius: 24%;
  background: #1e3a8a;

  &::before {
    content: '';
    background: #fff;
    mask: url('../../app/src/assets/mark.svg') center / 68% no-repeat;
  }
}

.field {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--control-height);
  text-align: left;

  .icon {
    color: var(--quiet-text);
  }
  .icon + span {
    flex: 1;
  }
  select {
    padding: 4px 6px;
    border: 0;
    border-radius: 8px;
    background: var(--fill);
    color: inherit;
    font: inherit;
  }
}
