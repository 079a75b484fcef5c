.watch-panel {
  position: fixed;
  top: 50%;
  left: calc(50% + 235px);
  transform: translateY(-50%);
  font:
    13px Inter_600SemiBold,
    sans-serif;
}
.watch-panel label {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 4px;
  margin-top: 14px;
  color: var(--onAccent);
  accent-color: var(--hero);
}
.watch-case {
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  gap: 3px;
  width: 214px;
  height: 258px;
  padding: 6px 4px 3px;
  border: 8px solid black;
  border-radius: 50px;
  outline: 4px solid var(--borderStrong);
  background: black;
  color: var(--text);
}
.watch-case h2,
.watch-case strong,
.watch-total {
  margin: 0;
  font:
    18px/22px BricolageGrotesque_700Bold,
    sans-serif;
}
.watch-case p {
  margin: 0;
  font:
    12px/14px Inter_400Regular,
    sans-serif;
}
.watch-case button {
  padding: 0;
  border: 0;
  border-radius: 999px;
  background: var(--surfaceRaised);
  color: var(--text);
  font:
    22px/1 Inter_600SemiBold,
    sans-serif;
  cursor: pointer;
}
.watch-case button:disabled {
  opacity: 0.4;
  cursor: default;
}
.watch-case nav {
  display: flex;
  justify-content: space-between;
  align-items: center;
  padding: 2px 6px;
  color: var(--accent);
  font-size: 15px;
}
.watch-case nav button {
  width: 32px;
  height: 32px;
}
.watch-case footer {
  color: var(--textMuted);
  font-size: 11px;
  text-align: center;
}
.watch-case .watch-warning {
  color: var(--onWarning);
}
.watch-hero {
  padding: 4px 8px 6px;
  border-radius: 14px;
  background: var(--hero);
}
.watch-hero header {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  font-size: 12px;
}
.watch-message {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
  gap: 6px;
  padding: 0 12px;
  border-radius: 34px;
  text-align: center;
}
.watch-total {
  font-size: 52px;
  line-height: 54px;
}
.watch-total span {
  color: var(--accent);
  font-size: 22px;
}
.watch-stepper {
  display: flex;
  flex: 1;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
  border-radius: 999px;
  background: var(--surface);
}
.watch-stepper button {
  width: 48px;
}
.watch-stepper .watch-value {
  flex: 1;
  background: none;
  color: var(--textMuted);
  font-size: 11px;
}
.watch-stepper strong {
  display: block;
  color: var(--accent);
  font-size: 28px;
  line-height: 28px;
}
.watch-stepper .watch-unset {
  color: var(--borderStrong);
}
.watch-message button {
  height: 36px;
  background: var(--accent);
  color: var(--onAccent);
  font-size: 14px;
}
.watch-symbol {
  align-self: center;
  border-radius: 50%;
  background: var(--accent);
  fill: var(--onAccent);
}
