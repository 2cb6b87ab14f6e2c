/* react-native-web ignores `thumbColor` on a switch that is on. Phones apply it. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}
