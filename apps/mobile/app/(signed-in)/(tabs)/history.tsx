export { HistoryPage as default } from "@/pages/HistoryPage";
