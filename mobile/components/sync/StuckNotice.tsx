export { SyncNotices as StuckNotice } from "./SyncNotices";
