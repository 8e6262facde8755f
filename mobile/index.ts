import "./global.css";
import "./web.css";
import { registerRootComponent } from "expo";
import { App } from "./app/App";
import { restoreSession } from "./app/launch";
import { registerServiceWorker } from "./utils/serviceWorker";

// Not in App: Android mounts that again whenever it recreates the activity, and one store must have one engine.
void restoreSession();
registerRootComponent(App);
registerServiceWorker();
