/* Android loads these fonts from the APK's assets. */
@font-face {
  font-family: NotoSansBengali;
  src: url('/fonts/NotoSansBengali.ttf');
}

@font-face {
  font-family: NotoSansBengali;
  font-weight: 700;
  src: url('/fonts/NotoSansBengali_bold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html {
  height: 100%;
  overflow: hidden;
}

/*
 * The body is the area above the docked keyboard. The transform makes it the
 * containing block of fixed elements, so modals also end above the keyboard.
 */
body {
  height: calc(100% - var(--keyboard-height, 0px));
  margin: 0;
  transform: translateZ(0);
}

/* Android draws no focus ring on a field, and selects no key label. */
#app :is(input, textarea),
[aria-modal] input {
  outline: none;
}

[data-testid='keyboard'] {
  user-select: none;
}

#app {
  display: flex;
  height: 100%;
  overflow: clip;
}

#system {
  position: absolute;
  top: 100%;
  z-index: 10000;
  width: 100%;
}

#system dialog {
  width: min(300px, 80vw);
  padding: 20px 24px 12px;
  border: none;
  border-radius: 28px;
  color-scheme: light dark;
  font: 16px Roboto, sans-serif;
}

#system dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

#system h2 {
  margin: 0;
  font-size: 22px;
  font-weight: 400;
}

#system p {
  margin: 4px 0 8px;
  font-size: 13px;
}

#system label {
  display: flex;
  align-items: center;
  gap: 16px;
  min-height: 48px;
}

#system input {
  width: 20px;
  height: 20px;
}

#system dialog button {
  float: right;
  min-height: 48px;
  padding: 0 16px;
  border: none;
  background: none;
  color: LinkText;
  font: inherit;
}

.field-copy {
  position: fixed;
  box-sizing: border-box;
  overflow: hidden;
  overflow-wrap: break-word;
  color: transparent;
  white-space: pre-wrap;
  pointer-events: none;
}

.field-copy.input {
  align-content: center;
  white-space: pre;
}

.field-copy u {
  text-decoration-color: inherit;
}
