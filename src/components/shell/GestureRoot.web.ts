// Navigation in a browser uses no gestures, so the library stays out of the first download.
export { Fragment as GestureRoot } from "react";
