/*
 * For the web build alone. The navigators hide a covered screen with `display: none`. Its list then measures
 * every row as 0 high, and draws thousands to fill the window. Hidden this way, it keeps its size and its place.
 */
#root div[style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
