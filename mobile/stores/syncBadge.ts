export { useSyncBadge } from "@/contexts/syncBadge";
