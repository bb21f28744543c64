.controls {
  display: grid;
  gap: 8px;
  width: min(380px, 86vw);
  max-height: calc(100vh - 28px);
  overflow-y: auto;
  color: #1d1a2b;
  font-size: 13px;
}

.controls section {
  display: grid;
  gap: 5px;
  padding: 12px 16px;
  border-radius: 20px;
  background: #fff;
}

.controls h2 {
  margin: 0 0 2px;
  color: #66627a;
  font-size: 11px;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.controls p {
  margin: 0;
  color: #66627a;
}

.controls a {
  overflow-wrap: anywhere;
}

.controls article {
  display: grid;
  gap: 4px;
  padding: 10px 12px;
  border-radius: 14px;
  background: #eee9f8;
}

.controls output {
  min-width: 84px;
  color: #512da8;
  font-size: 17px;
  font-weight: 700;
  text-align: right;
  user-select: all;
}

.control-row {
  flex-wrap: wrap;
  display: flex;
  gap: 4px;
  align-items: center;
}

.control-row > span {
  flex: 0 0 84px;
}

.control-row > :is(button, input) {
  flex: 1 1 auto;
  min-width: 0;
  height: 28px;
  padding: 0 8px;
  border: 0;
  border-radius: 14px;
  background: #f0f0f4;
  color: inherit;
  font: inherit;
  white-space: nowrap;
}

.control-row > button {
  cursor: pointer;
}

.control-row > button[aria-pressed='true'] {
  background: #512da8;
  color: #fff;
}
