/* React Native's defaults. :where lets any style outweigh them. */
:where(.view, .text) {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
  list-style: none;
}
:where(.view) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  min-width: 0;
  min-height: 0;
}
:where(.text) {
  font-weight: normal;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}
:where(.pressable) {
  align-items: stretch;
  background: none;
  touch-action: manipulation;
}
:where(.pressable:not([aria-disabled])) {
  cursor: pointer;
}
:where(.pressable:not([aria-disabled]):active) {
  opacity: 0.6;
}
