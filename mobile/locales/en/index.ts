import { admin } from "./admin";
import { auth } from "./auth";
import { common } from "./common";
import { dashboard } from "./dashboard";
import { engagement } from "./engagement";
import { errors } from "./errors";
import { home } from "./home";
import { imports } from "./imports";
import { literacy } from "./literacy";
import { reports } from "./reports";
import { roll } from "./roll";
import { settings } from "./settings";
import { skills } from "./skills";

export const en = {
  admin,
  auth,
  common,
  dashboard,
  engagement,
  errors,
  home,
  imports,
  literacy,
  reports,
  roll,
  settings,
  skills,
};
