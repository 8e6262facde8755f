export const imports = { title: "Import students" };
