:root {
  color-scheme: light dark;
  --page: light-dark(#e7ecf4, #0b0e14);
  --card: light-dark(#ffffff, #181d29);
  --fill: light-dark(#eef1f7, #252c3b);
  --text: light-dark(#12161f, #f3f5fa);
  --secondary: light-dark(#5d6778, #a3adbf);
  --accent: light-dark(#1f4fe0, #7b9cff);
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 13px/1.4 Inter-Regular;
}
#root {
  display: flex;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  padding: 0 32px;
}

.stage {
  display: grid;
  flex: none;
  place-content: center;
}
.phone {
  scale: var(--scale);
  padding: 11px;
  border-radius: calc(var(--screen-radius) + 11px);
  background: #05070b;
  box-shadow:
    0 0 0 2px #4a5262,
    0 24px 60px rgb(10 20 50 / 30%);
}
.screen {
  position: relative;
  width: var(--screen-width);
  height: var(--screen-height);
  overflow: hidden;
  border-radius: var(--screen-radius);
}
.screen iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.home-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  background: linear-gradient(#1f4fe0, #12161f);
  color: #ffffff;
  font-size: 15px;
}

.panel {
  flex: 1;
  max-width: 1020px;
  padding: 24px 0;
  overflow-y: auto;
}
h1 {
  margin: 0 0 16px 4px;
  font: 24px Inter-ExtraBold;
}
.sections {
  columns: 300px;
  column-gap: 12px;
}
section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 20px;
  background: var(--card);
  break-inside: avoid;
}
h2 {
  margin: 0;
  color: var(--accent);
  font: 11px Inter-SemiBold;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

/* In a window of a phone's size the app fills the screen. */
@media (max-width: 720px) {
  #root {
    padding: 0;
  }
  .panel {
    display: none;
  }
  .phone {
    scale: 1;
    padding: 0;
    box-shadow: none;
  }
  .screen {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
  }
}
