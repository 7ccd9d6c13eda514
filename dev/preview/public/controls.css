button,
input,
select {
  color: inherit;
  font: inherit;
}
button,
select,
input:is([type='number'], [type='datetime-local']) {
  box-sizing: border-box;
  min-width: 0;
  height: 30px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: var(--fill);
}
select,
input[type='number'] {
  width: 150px;
}
button {
  border-radius: 15px;
  padding: 0 11px;
  font-family: Inter-SemiBold;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
button:disabled {
  opacity: 0.4;
  cursor: default;
}
button.primary {
  background: #1f4fe0;
  color: #ffffff;
}
input[type='range'],
progress {
  flex: 1;
  width: 100%;
  min-width: 0;
  accent-color: var(--accent);
}

input[role='switch'] {
  appearance: none;
  width: 36px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, #ffffff 8px, transparent 9px) 0 0 / 22px 22px no-repeat
    #98a2b3;
  cursor: pointer;
  transition: background 0.15s;
}
input[role='switch']:checked {
  background-color: #1f4fe0;
  background-position: 14px 0;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
}
.field > span:first-child {
  min-width: 64px;
}
.value {
  min-width: 38px;
  font-family: Inter-SemiBold;
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.hint {
  margin: 0;
  color: var(--secondary);
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 15px;
  background: var(--fill);
}
.segments button {
  height: 26px;
  padding: 0 10px;
  color: var(--secondary);
}
.segments button[aria-pressed='true'] {
  background: var(--text);
  color: var(--card);
}

.chip {
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--fill);
  color: var(--accent);
  font-family: Inter-SemiBold;
}
.message {
  display: grid;
  gap: 2px;
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--fill);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.message strong {
  font-family: Inter-SemiBold;
}
a {
  color: var(--accent);
}
