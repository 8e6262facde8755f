export { confirm, useQuestion } from "@/stores/confirm";
