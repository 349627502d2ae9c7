export { DashboardPage as default } from "@/pages/DashboardPage";
