import type { skills as english } from "../en/skills";

export const skills: typeof english = {};
