/* Safe-area insets of a small phone with a home button, and of two sizes of full-screen phone. */
:root {
  --inset-top: 20px;
  --inset-bottom: 0px;
  --bar-margin: 6px;
}
@media (min-height: 780px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
    --bar-margin: 30px;
  }
}
@media (min-height: 900px) {
  :root {
    --inset-top: 59px;
  }
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  background: Canvas;
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

.loading,
#build-error {
  margin: auto;
  padding: 16px;
  color: CanvasText;
  font: 14px Inter-Regular;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

/* The system's bars turn black or white, whichever contrasts with what the app draws below. */
.system-bar {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  backdrop-filter: grayscale(1) brightness(0.7) invert(1) contrast(200);
}
.clock,
.indicators {
  top: calc(var(--inset-top) / 2 - 8px);
  height: 18px;
}
.clock {
  left: var(--bar-margin);
  width: 48px;
  mask: url('/clock.svg');
}
.indicators {
  right: var(--bar-margin);
  width: 52px;
  mask: url('/indicators.svg');
}
.home-indicator {
  bottom: calc(var(--inset-bottom) - 26px);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}
