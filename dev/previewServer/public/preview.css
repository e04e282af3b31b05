@font-face {
  font-family: Poppins-Regular;
  src: url(/fonts/Poppins-Regular.ttf);
}
@font-face {
  font-family: Poppins-Medium;
  src: url(/fonts/Poppins-Medium.ttf);
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url(/fonts/Poppins-SemiBold.ttf);
}
@font-face {
  font-family: Poppins-Bold;
  src: url(/fonts/Poppins-Bold.ttf);
}
@font-face {
  font-family: FontAwesome6Free-Solid;
  src: url(/fonts/FontAwesome6_Solid.ttf);
}
@font-face {
  font-family: FontAwesome6Free-Regular;
  src: url(/fonts/FontAwesome6_Regular.ttf);
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#app {
  display: flex;
}
#app input,
#app textarea {
  outline: none;
}

/* Native-stack hides a covered screen with `display: none`, where FlashList measures zero and mounts every row. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#controls details {
  position: fixed;
  top: 40%;
  left: 0;
  font: 13px sans-serif;
  color: #fff;
  background: #2a2a3a;
  border-radius: 0 8px 8px 0;
}
#controls details[open] {
  top: 0;
  max-height: 100%;
  overflow: auto;
}
#controls summary {
  padding: 8px 1px;
  font-size: 10px;
  list-style: none;
  cursor: pointer;
  writing-mode: vertical-rl;
}
#controls details[open] summary {
  padding: 12px;
  font-size: 13px;
  writing-mode: initial;
}
#controls section {
  display: grid;
  gap: 8px;
  width: 240px;
  padding: 0 12px 12px;
}
#controls label {
  display: flex;
  justify-content: space-between;
  gap: 8px;
}

/* react-native-web ignores thumbColor while a switch is on. */
#app div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

.loading {
  margin: auto;
  padding: 32px;
  font: 15px Poppins-Regular;
  text-align: center;
}
