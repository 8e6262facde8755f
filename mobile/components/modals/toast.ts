export { toast, useToast } from "@/stores/toast";
