.workbench aside:has(.head-unit) {
  flex: none;
  grid-template-columns: 1fr 1fr;
  width: auto;
}
.workbench:has(.head-unit) {
  gap: 24px;
  justify-content: safe center;
  overflow-x: auto;
}
.workbench aside > :is(header, .head-unit) {
  grid-column: 1 / -1;
}
.workbench aside:has(.head-unit) section {
  contain: inline-size;
}
.head-unit {
  position: sticky;
  top: 0;
  z-index: 1;
  overflow: hidden;
  border: 10px solid #23262f;
  border-radius: 22px;
  background: #101014;
  font-size: 18px;
  user-select: none;
}
.head-unit i {
  font: 28px/1 material;
}
.head-unit .leaflet-container {
  color: #111;
}
.head-unit > small {
  position: absolute;
  right: 72px;
  bottom: 4px;
  color: #fff;
  font-size: 11px;
  text-align: right;
  text-shadow: 0 0 3px #000;
  white-space: pre;
}
.head-unit .sign {
  padding: 4px;
  border: 2px solid #fff;
  border-radius: 8px;
  color: #fff;
  font-size: 22px;
}
.head-unit .sign.round {
  border-radius: 50%;
}
.head-unit .strip {
  display: flex;
  gap: 8px;
}
.head-unit .strip button {
  display: grid;
  place-items: center;
  height: 50px;
  padding: 0 20px;
  border-radius: 25px;
  background: #1a1c22;
  color: #fff;
  font-weight: 600;
}
.head-unit .strip button:has(i) {
  width: 50px;
  padding: 0;
}
.head-unit .bar {
  position: absolute;
  top: 10px;
  right: 10px;
}
.head-unit .edge {
  position: absolute;
  right: 10px;
  bottom: 10px;
  flex-direction: column;
}
.head-unit .card {
  position: absolute;
  left: 10px;
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 6px 10px;
  align-items: center;
  box-sizing: border-box;
  width: 274px;
  padding: 14px;
  border-radius: 16px;
  background: #1a1c22;
  overflow-wrap: anywhere;
}
.head-unit .card > :is(span, .strip) {
  grid-column: 1 / -1;
}
.head-unit .card b {
  font-size: 22px;
}
.head-unit .top {
  top: 10px;
}
.head-unit .foot {
  bottom: 10px;
}
.head-unit .turn {
  background: #14532d;
}
.head-unit .turn > i {
  font-size: 48px;
}
.head-unit .after,
.head-unit .after i {
  font-size: 15px;
}
.head-unit .delayed {
  color: #ff9800;
}
.head-unit .answers button {
  flex: 1;
  padding: 0;
  background: #343845;
}
.head-unit .answers button:first-child {
  background: #2563eb;
}
.head-unit .search {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template-rows: auto 1fr;
  gap: 10px;
  padding: 10px;
  background: #101014;
}
.head-unit input {
  flex: 1;
  padding: 0 20px;
  border: 0;
  border-radius: 25px;
  background: #1a1c22;
  font: inherit;
}
.head-unit .rows {
  padding: 0 20px;
  overflow-y: auto;
}
.head-unit .rows button {
  display: grid;
  grid-template-columns: 48px 1fr;
  align-items: center;
  width: 100%;
  padding: 8px 0;
  background: none;
  color: #fff;
  text-align: left;
}
.head-unit .rows i {
  grid-row: span 2;
}
.head-unit .rows span {
  color: #a8a8b3;
  font-size: 16px;
}
