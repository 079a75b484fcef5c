@font-face {
  font-family: Inter;
  src: url(text.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url(strong.ttf);
}
@font-face {
  font-family: Bricolage;
  font-weight: 700;
  src: url(display.ttf);
}

/* The app's color tokens. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f6f4ec, #08130e);
  --surface: light-dark(#fff, #122219);
  --surface-muted: light-dark(#ece9dd, #1b3025);
  --text: light-dark(#10231a, #f1f5ec);
  --text-muted: light-dark(#55655b, #9db0a3);
  --border: 1px solid light-dark(#e0ddd0, #22382c);
  --primary: light-dark(#14532d, #c9f158);
  --hero: light-dark(#0d3323, #14402c);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 Inter,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  margin: 0 auto;
  padding: 28px 20px 20px;
  &.narrow {
    max-width: 460px;
  }
  &.medium {
    max-width: 860px;
  }
  &.wide {
    max-width: 1360px;
  }
}
h1 {
  font: 700 32px/1.15 Bricolage;
}
h2 {
  font: 700 19px/1.3 Bricolage;
}
a {
  color: var(--primary);
  text-decoration: none;
}
img,
.illustration {
  display: block;
  width: 100%;
  border-radius: 22px;
}
.masthead {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 14px 20px;
  background: var(--hero);
  a {
    color: #fff;
    font: 700 22px Bricolage;
  }
  button {
    min-height: 44px;
    background: #ffffff24;
    color: #fff;
  }
}
.overline {
  display: block;
  color: #c9f158;
  font: 600 11px Inter;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  align-content: start;
}
.spread,
.badges,
.decision {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.columns {
  display: grid;
  gap: 16px;
  align-items: start;
}
.card {
  padding: 18px;
  border: var(--border);
  border-radius: 22px;
  background: var(--surface);
  color: inherit;
}
a.card:hover {
  border-color: var(--primary);
}
.muted,
label,
th[scope='row'] {
  color: var(--text-muted);
}
.badge,
.notice {
  padding: 5px 11px;
  border-radius: 16px;
  background: var(--surface-muted);
  font-size: 13px;
  font-weight: 600;
}
.notice {
  width: 100%;
  padding: 14px;
}
.positive {
  background: light-dark(#e3f0dc, #1d3a27);
  color: var(--primary);
}
.warning {
  background: light-dark(#fbebc8, #3a2e10);
  color: light-dark(#6b4700, #f5d48a);
}
.error {
  background: light-dark(#fbe3de, #3d1b16);
  color: light-dark(#b02e24, #ff8a7a);
}
label {
  flex: 1 1 260px;
  font-size: 13px;
  font-weight: 600;
}
input,
textarea {
  display: block;
  width: 100%;
  margin-top: 6px;
  padding: 15px 16px;
  border: var(--border);
  border-radius: 16px;
  background: var(--background);
  color: var(--text);
  font: 16px Inter;
  outline-color: var(--primary);
  field-sizing: content;
  resize: none;
}
button,
.button {
  min-height: 52px;
  padding: 12px 26px;
  align-content: center;
  border: 0;
  border-radius: 999px;
  background: var(--primary);
  color: light-dark(#fff, #10231a);
  font: 600 15px Inter;
  text-align: center;
  cursor: pointer;
  &.secondary {
    background: var(--surface-muted);
    color: var(--text);
  }
}
table {
  width: 100%;
  border-collapse: collapse;
  border-radius: 12px;
  overflow: hidden;
  table-layout: fixed;
  font-size: clamp(10px, 2.8vw, 14px);
  font-variant-numeric: tabular-nums;
}
th,
td {
  padding: 6px 0;
  border-bottom: var(--border);
  text-align: center;
}
th:first-child {
  width: 14%;
}
th[scope='col'] {
  background: var(--hero);
  color: #fff;
}
del {
  display: block;
  font-size: 11px;
}
.decision {
  align-items: end;
}
@media (width >= 900px) {
  .columns {
    grid-template-columns: 1fr 1fr;
  }
  .sidebar {
    position: sticky;
    top: 16px;
  }
  .decision {
    position: sticky;
    bottom: 12px;
    box-shadow: 0 6px 24px #0003;
  }
}
