/* Draws react-native-web's switch as a phone does. It ignores `thumbColor` while it is on. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;
}

div:has(> input[role='switch']) > div:first-child {
  height: 100% !important;
  border-radius: 15px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  width: 26px !important;
  height: 26px !important;
  margin-top: 2px;
  margin-left: 2px !important;
  background-color: #fff !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -28px !important;
}
