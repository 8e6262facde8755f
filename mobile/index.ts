import "./global.css";
import "./web.css";
import { registerRootComponent } from "expo";
import { App } from "./app/App";

registerRootComponent(App);
