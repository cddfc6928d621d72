/* Lays a button out as a View. With no specificity, this yields to every other style. */
:where(button) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-items: stretch;
  align-content: flex-start;
  position: relative;
  z-index: 0;
  min-width: 0;
  min-height: 0;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background: none;
  color: inherit;
  font: inherit;
  text-align: inherit;
  touch-action: manipulation;
}

button:enabled {
  cursor: pointer;
}

/* A StyleSheet cannot say :active. Tappable.web.tsx gives the theme's value. */
button:enabled:active {
  opacity: var(--pressed);
}
