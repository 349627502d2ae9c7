export { ExportPage as default } from "@/pages/ExportPage";
