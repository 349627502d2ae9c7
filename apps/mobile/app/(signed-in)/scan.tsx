export { ScanPage as default } from "@/pages/ScanPage";
